import { PRODUCT_PERIOD, type Period, type Receipt } from "../../contract"

export interface Purchase {
  /** The same for every renewal and restore of one subscription, and unique across stores. */
  id: string
  period: Period
  expiresAt: Date
}

/**
 * The one judge of receipts, and the place where a real store plugs in.
 * Both methods throw if the store cannot be asked, and must give up within a few seconds.
 */
export interface ReceiptVerifier {
  /** What the receipt proves, or null if it proves nothing. */
  verify(receipt: Receipt): Promise<Purchase | null>
  /** The subscription as the store has it now, or null if the store has no news. */
  findRenewal(receipt: Receipt): Promise<Purchase | null>
}

/** Believes local receipts if they are allowed. Anyone can write one. */
export function createLocalVerifier(allowed: boolean): ReceiptVerifier {
  return {
    async verify(receipt) {
      const expiresAt = new Date(receipt.expiresAt)
      // Stored times compare as text, which holds only for years of four digits.
      if (!allowed || !/^\d{4}-/.test(expiresAt.toISOString())) return null
      return {
        id: `${receipt.store}:${receipt.purchaseId}`,
        period: PRODUCT_PERIOD[receipt.productId],
        expiresAt,
      }
    },
    // No store stands behind a local receipt: only the holder's app knows of a renewal.
    findRenewal: async () => null,
  }
}

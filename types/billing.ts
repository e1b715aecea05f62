import type { Period, ProductId, Receipt } from "../contract"
import { Problem } from "./problem"

export const BILLING_ERRORS = ["unavailable", "cancelled", "pending"] as const
export type BillingErrorKind = (typeof BILLING_ERRORS)[number]

export class BillingError extends Problem<BillingErrorKind> {}

export interface Product {
  id: ProductId
  period: Period
  /** As the store words it, with its currency. */
  price: string
}

/** A store that sells the Family plan. Each call may reject with a BillingError. */
export interface BillingService {
  getProducts(): Promise<Product[]>
  purchase(productId: ProductId): Promise<Receipt>
  /** The latest receipt of the store account, or null if it has bought nothing. */
  restore(): Promise<Receipt | null>
  /** Also reports a pending purchase that was approved. Returns how to stop. */
  onRenewal(callback: (receipt: Receipt) => void): () => void
}

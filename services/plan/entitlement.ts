import { isBefore } from "date-fns/isBefore"
import type { EntitlementStatus, Receipt } from "../../contract"
import { isProblem, Problem } from "../../types/problem"
import { oneAtATime } from "../../utils/one-at-a-time"
import { backend } from "../api/backend"
import { readEntitlement, writeStatus } from "./entitlement-records"
import { keepReceipt, markDelivered, readPurchase } from "./purchase-record"

/** Every change of plan takes its turn, so that a slow answer cannot undo a newer one. */
export const inPlanTurn = oneAtATime()

/** Asks the server for the plan and stores its answer. A failure changes nothing. */
export function refreshEntitlement(): Promise<EntitlementStatus> {
  return inPlanTurn(async () => {
    const purchase = await readPurchase()
    const delivered = purchase?.delivered === false && (await deliver(purchase.receipt))
    if (delivered) return delivered

    const status = await backend.status()
    const redelivered =
      purchase && (await hasLostPlan(status)) && (await deliver(purchase.receipt))
    if (redelivered) return redelivered

    await writeStatus(status)
    return status
  })
}

/** Keeps a receipt before sending it, so that the next refresh sends it if this cannot. */
export async function acceptReceipt(receipt: Receipt): Promise<EntitlementStatus> {
  await keepReceipt(receipt)
  try {
    const status = await inPlanTurn(() => deliver(receipt))
    if (!status) throw new Problem("receiptRefused")
    return status
  } catch (error) {
    throw isProblem(error, "offline") ? new Problem("purchaseKept", error) : error
  }
}

/** Null if the server refuses the receipt, which sending it again would not change. */
async function deliver(receipt: Receipt): Promise<EntitlementStatus | null> {
  const status = await backend.sendReceipt(receipt).catch((error: unknown) => {
    if (isProblem(error, "receiptRefused")) return null
    throw error
  })
  if (status) await writeStatus(status)
  await markDelivered(receipt)
  return status
}

/** As after the server's database was restored from an earlier backup. */
async function hasLostPlan({ expiresAt }: EntitlementStatus): Promise<boolean> {
  const known = await readEntitlement()
  if (known?.source !== "purchase" || !known.expiresAt) return false
  return expiresAt === null || isBefore(expiresAt, known.expiresAt)
}

import type { ProductId } from "../../contract"
import { Problem } from "../../types/problem"
import { billing } from "../billing"
import { isOffline } from "../network"
import { acceptReceipt } from "./entitlement"

async function requireConnection() {
  if (await isOffline()) throw new Problem("offline")
}

export async function buyPlan(productId: ProductId): Promise<void> {
  await requireConnection()
  await acceptReceipt(await billing.purchase(productId))
}

export async function restorePlan(): Promise<void> {
  await requireConnection()
  const receipt = await billing.restore()
  const status = receipt && (await acceptReceipt(receipt))
  if (status?.source !== "purchase") throw new Problem("nothingToRestore")
}

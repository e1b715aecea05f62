import { addMinutes } from "date-fns/addMinutes"
import { isPlanInForce, receiptSchema } from "../../contract"
import type { Backend } from "../backend"
import type { FamilyRow } from "../database/schema"
import { Refusal } from "../refusal"
import { extendPlan, planOf } from "./families"

const MINUTES_BETWEEN_CHECKS = 15

function isRenewalCheckDue({ expiresAt, renewalCheckedAt }: FamilyRow, now: Date) {
  if (now < new Date(expiresAt)) return false
  if (renewalCheckedAt === null) return true
  const hasLapsedSince =
    isPlanInForce(expiresAt, new Date(renewalCheckedAt)) && !isPlanInForce(expiresAt, now)
  return hasLapsedSince || now >= addMinutes(renewalCheckedAt, MINUTES_BETWEEN_CHECKS)
}

/**
 * Brings an expired plan up to date with the store. Everything that judges a plan calls
 * this first, so members keep theirs even if the holder never opens the app.
 */
export async function withRenewal<Family extends FamilyRow>(
  { db, verifier, now }: Backend,
  family: Family | undefined
): Promise<Family | undefined> {
  if (!family || !isRenewalCheckDue(family, now())) return family

  const receipt = receiptSchema.parse(JSON.parse(family.receipt))
  let renewal
  try {
    renewal = await verifier.findRenewal(receipt)
  } catch {
    // A store that is down must not be read as "not renewed".
    if (isPlanInForce(family.expiresAt, now())) return family
    throw new Refusal("unavailable")
  }

  if (renewal) await extendPlan(db, family.id, planOf(renewal, receipt))
  const current = await db
    .updateTable("families")
    .set({ renewalCheckedAt: now().toISOString() })
    .where("id", "=", family.id)
    .returningAll()
    .executeTakeFirst()
  return current && { ...family, ...current }
}

import { randomUUID } from "node:crypto"
import type { Receipt } from "../../contract"
import type { Backend } from "../backend"
import type { Database, InstallHash } from "../database/schema"
import { writeAlone } from "../database/write-alone"
import { Refusal } from "../refusal"
import { extendPlan, findHeldFamily, planOf } from "./families"

/** A restore leaves the old phone working, but one receipt cannot serve a whole street. */
export const MAX_HOLDER_PHONES = 3

/**
 * Takes a first purchase, a renewal or a restore. The family is the one that the purchase
 * already pays for, or else the one that this phone holds, or else a new one.
 */
export async function recordPurchase(
  backend: Backend,
  install: InstallHash,
  receipt: Receipt
): Promise<void> {
  const purchase = await backend.verifier.verify(receipt).catch(() => {
    throw new Refusal("unavailable")
  })
  if (!purchase) throw new Refusal("receipt_not_valid")
  const plan = planOf(purchase, receipt)

  await writeAlone(backend.db, async (db) => {
    const held = await findHeldFamily(db, install)
    const paid = await db
      .selectFrom("purchases")
      .innerJoin("families", "families.id", "purchases.familyId")
      .select(["familyId", "expiresAt"])
      .where("purchases.id", "=", purchase.id)
      .executeTakeFirst()
    const familyId = paid?.familyId ?? held?.id ?? randomUUID()

    if (paid || held) {
      await extendPlan(db, familyId, plan)
    } else {
      await db
        .insertInto("families")
        .values({ id: familyId, ...plan })
        .execute()
    }
    if (!paid) {
      await db.insertInto("purchases").values({ id: purchase.id, familyId }).execute()
    }

    // An old receipt of another family must not move this phone to a shorter plan.
    const holdsLongerPlan =
      held &&
      paid &&
      held.id !== familyId &&
      held.expiresAt >= paid.expiresAt &&
      held.expiresAt >= plan.expiresAt
    if (!holdsLongerPlan) await makeHolder(db, familyId, install, backend.now())
  })
}

async function makeHolder(
  db: Database,
  familyId: string,
  install: InstallHash,
  now: Date
) {
  const seenAt = now.toISOString()
  await db
    .insertInto("holders")
    .values({ installHash: install, familyId, seenAt })
    .onConflict((conflict) =>
      conflict.column("installHash").doUpdateSet({ familyId, seenAt })
    )
    .execute()

  const otherPhones = db
    .selectFrom("holders")
    .select("installHash")
    .where("familyId", "=", familyId)
    .where("installHash", "!=", install)
  await db
    .deleteFrom("holders")
    .where("installHash", "in", otherPhones)
    .where(
      "installHash",
      "not in",
      otherPhones.orderBy("seenAt", "desc").limit(MAX_HOLDER_PHONES - 1)
    )
    .execute()

  // A member who restores the family's own purchase needs no seat in it.
  await db
    .deleteFrom("members")
    .where("installHash", "=", install)
    .where("familyId", "=", familyId)
    .execute()
}

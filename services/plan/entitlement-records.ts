import { z } from "zod"
import {
  familyMemberSchema,
  isPlanInForce,
  periodSchema,
  tierSchema,
  type EntitlementStatus,
} from "../../contract"
import type { Tier } from "../../engine"
import type { Entitlement } from "../../types/plan"
import { inTransaction, putRow, readRow, readRows, runStatement } from "../database/rows"
import { readFamilyCode, writeFamilyCode } from "../secrets"

const entitlementRow = z.object({
  plan: tierSchema,
  source: z.enum(["purchase", "shared"]).nullable(),
  period: periodSchema.nullable(),
  expiresAt: z.iso.datetime().nullable(),
  lastCheckedAt: z.iso.datetime(),
  deviceId: z.string().nullable(),
})

/** Null until the server has answered once. */
export async function readEntitlement(): Promise<Entitlement | null> {
  const row = await readRow(entitlementRow, "SELECT * FROM entitlement")
  return row && { ...row, familyCode: await readFamilyCode() }
}

export function planAt(entitlement: Entitlement | null, now: Date): Tier {
  return entitlement?.expiresAt && isPlanInForce(entitlement.expiresAt, now)
    ? entitlement.plan
    : "free"
}

export const readMembers = () =>
  readRows(familyMemberSchema, "SELECT * FROM family_members ORDER BY joinedAt, rowid")

export const deleteMember = (deviceId: string) =>
  runStatement("DELETE FROM family_members WHERE deviceId = ?", deviceId)

export async function writeStatus({ members, familyCode, ...plan }: EntitlementStatus) {
  await writeFamilyCode(familyCode)
  await inTransaction(async (database) => {
    const lastCheckedAt = new Date().toISOString()
    await putRow(database, "entitlement", { id: 1, ...plan, lastCheckedAt })
    await database.runAsync("DELETE FROM family_members")
    for (const member of members) await putRow(database, "family_members", member)
  })
}

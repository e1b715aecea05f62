import { isBefore } from "date-fns/isBefore"
import type { PlanState } from "../../types/plan"
import { planAt, readEntitlement, readMembers } from "./entitlement-records"

export async function readPlanState(): Promise<PlanState> {
  const now = new Date()
  const entitlement = await readEntitlement()
  if (
    planAt(entitlement, now) === "free" ||
    !entitlement?.expiresAt ||
    !entitlement.period
  ) {
    return { plan: "free", role: null, expiresAt: entitlement?.expiresAt ?? null }
  }
  const { source, period, expiresAt, familyCode } = entitlement
  return {
    plan: "family",
    role: source === "purchase" ? "holder" : "member",
    period,
    expiresAt,
    inGrace: !isBefore(now, expiresAt),
    familyCode,
    members: await readMembers(),
  }
}

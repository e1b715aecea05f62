import type { FamilyMember, Period } from "../contract"
import type { Tier } from "../engine"

/** What the server last said of this phone's plan. */
export interface Entitlement {
  plan: Tier
  source: "purchase" | "shared" | null
  period: Period | null
  /** The end of the paid period, also of a plan that has lapsed. */
  expiresAt: string | null
  lastCheckedAt: string
  familyCode: string | null
  /** A member's own public id, which it needs to leave. */
  deviceId: string | null
}

/** The plan as it stands now, by the entitlement and the phone's clock. */
export type PlanState =
  | {
      plan: "free"
      role: null
      /** Of a plan that has lapsed. */ expiresAt: string | null
    }
  | {
      plan: "family"
      role: "holder" | "member"
      period: Period
      expiresAt: string
      /** The paid period is over, and the grace period is running. */
      inGrace: boolean
      familyCode: string | null
      members: FamilyMember[]
    }

export type FamilyPlanState = Extract<PlanState, { plan: "family" }>

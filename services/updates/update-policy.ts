import { addHours } from "date-fns/addHours"
import { isAfter } from "date-fns/isAfter"
import { isBefore } from "date-fns/isBefore"
import type { Tier } from "../../engine"

const HOURS_BETWEEN_CHECKS: Record<Tier, number> = { free: 30 * 24, family: 24 }
const HOURS_UNTIL_OUTDATED = 30 * 24

/** A check that ended with the rules on offer installed. */
export interface RuleCheck {
  at: Date
  tier: Tier
  appVersion: string
}

export function isCheckDue(last: RuleCheck | null, now: RuleCheck): boolean {
  if (!last || last.tier !== now.tier || last.appVersion !== now.appVersion) return true
  // A check in the future was made on a wrong clock, and would hold off updates until then.
  if (isAfter(last.at, now.at)) return true
  return !isBefore(now.at, addHours(last.at, HOURS_BETWEEN_CHECKS[now.tier]))
}

export function isOutdated(knownCurrentAt: Date, now: Date): boolean {
  return isAfter(now, addHours(knownCurrentAt, HOURS_UNTIL_OUTDATED))
}

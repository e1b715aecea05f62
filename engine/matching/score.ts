import { ConditionRow, RuleRow, type Tables } from "../rule-file/layout"
import type { Signals } from "./signals"

/** 1.0, in the hundredths that weights are stored in. */
export const JUNK_SCORE = 100

/** Adds up the rules that match, in hundredths. `matched` gets their rows in `tables.rules`. */
export function scoreSignals(
  tables: Tables,
  signals: Signals,
  matched?: number[]
): number {
  const { conditions, leads, rules, lists } = tables
  const { hits, floor } = signals

  // These are few, and each comes after those that it depends on.
  for (let row = 0; conditions[row] > 0; row += ConditionRow.Size) {
    const lead = conditions[row + ConditionRow.Lead]
    if (
      hits[lead] >= floor &&
      holds(lists, conditions[row + ConditionRow.Terms], hits, floor)
    ) {
      signals.raiseWith(conditions[row + ConditionRow.Raises], lead)
    }
  }

  let score = 0
  for (let index = signals.leadCount - 1; index >= 0; index--) {
    const lead = signals.leads[index]
    for (let row = leads[lead], end = leads[lead + 1]; row < end; row += RuleRow.Size) {
      if (!holds(lists, rules[row + RuleRow.Terms], hits, floor)) continue
      score += rules[row + RuleRow.Weight]
      matched?.push(row)
    }
  }
  return score
}

/** Terms are the signals that must be raised, a zero, those that must not, and a zero. */
function holds(
  lists: Uint16Array,
  terms: number,
  hits: number[],
  floor: number
): boolean {
  let at = terms
  for (let signal = lists[at]; signal > 0; signal = lists[++at]) {
    if (hits[signal] < floor) return false
  }
  for (let signal = lists[++at]; signal > 0; signal = lists[++at]) {
    if (hits[signal] >= floor) return false
  }
  return true
}

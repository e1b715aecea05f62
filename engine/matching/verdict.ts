import { ConditionRow, RuleRow, type Tables } from "../rule-file/layout"
import { origins } from "../text/fold"
import {
  CATEGORIES,
  CAUSES,
  LANGUAGES,
  RULE_KINDS,
  type Reason,
  type Span,
  type Verdict,
} from "../types"
import { tokenEnds, tokenStarts, type Signals } from "./signals"

/** 1.0, in the hundredths that weights are stored in. */
const JUNK_SCORE = 100

const weightByCategory = new Int32Array(CATEGORIES.length)

/**
 * Tries the conditions whose first term was raised, in the file's order: those that others
 * depend on first, then the rules from the heaviest down. `ruleIds` caches decoded ids.
 */
export function reachVerdict(
  tables: Tables,
  signals: Signals,
  ruleIds: string[]
): Verdict {
  const { conditions, rules, lists } = tables
  const { waiting } = signals
  const reasons: Reason[] = []
  let score = 0
  let category = 0
  for (let index = 0; index < weightByCategory.length; index++)
    weightByCategory[index] = 0

  for (let word = 0; word < waiting.length; word++) {
    while (waiting[word] !== 0) {
      const bit = waiting[word] & -waiting[word]
      waiting[word] ^= bit
      const condition = (word * 32 + 31 - Math.clz32(bit)) * ConditionRow.Size
      const all = conditions[condition + ConditionRow.All]
      if (!each(lists, all + 1, signals, true)) continue
      if (!each(lists, conditions[condition + ConditionRow.None], signals, false))
        continue

      const rule = conditions[condition + ConditionRow.Rule] - 1
      if (rule < 0) {
        signals.raiseWith(conditions[condition + ConditionRow.Raises], lists[all])
        continue
      }
      const row = rule * RuleRow.Size
      const weight = rules[row + RuleRow.Weight]
      const subject = rules[row + RuleRow.Category]
      score += weight
      if (
        subject > 0 &&
        (weightByCategory[subject] += weight) > weightByCategory[category]
      ) {
        category = subject
      }
      reasons.push({
        ruleId: (ruleIds[rule] ??= decodeId(tables, row)),
        kind: RULE_KINDS[rules[row + RuleRow.Kind]],
        lang: LANGUAGES[rules[row + RuleRow.Language]],
        category: CATEGORIES[subject],
        cause: CAUSES[rules[row + RuleRow.Cause]],
        weight: weight / JUNK_SCORE,
        spans: spansOf(lists, all, signals),
      })
    }
  }

  return {
    action: score >= JUNK_SCORE ? "junk" : "allow",
    score: score / JUNK_SCORE,
    category: CATEGORIES[category],
    reasons,
  }
}

function each(
  lists: Uint16Array,
  list: number,
  signals: Signals,
  raised: boolean
): boolean {
  for (let signal = lists[list]; signal > 0; signal = lists[++list]) {
    if (signals.has(signal) !== raised) return false
  }
  return true
}

/** A rule's first term is what it is about; the others only say when it applies. */
function spansOf(lists: Uint16Array, all: number, signals: Signals): Span[] {
  const last = signals.lastTokenOf(lists[all])
  if (last === 0) return []
  const first = signals.firstTokenOf(lists[all]) || 1
  return [{ start: origins[tokenStarts[first]], end: origins[tokenEnds[last]] }]
}

function decodeId({ rules, ruleIds }: Tables, row: number): string {
  let id = ""
  for (let at = rules[row + RuleRow.IdStart]; at < rules[row + RuleRow.IdEnd]; at++) {
    id += String.fromCharCode(ruleIds[at])
  }
  return id
}

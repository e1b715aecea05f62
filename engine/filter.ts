import { listReasons, mainCategory } from "./matching/reasons"
import { JUNK_SCORE, scoreSignals } from "./matching/score"
import { Signals } from "./matching/signals"
import { readRuleFile } from "./rule-file/read-rule-file"
import { scanText } from "./scan"
import { senderTrait } from "./sender"
import { folded, foldText } from "./text/fold"
import type { Decision, Filter, Verdict } from "./types"

/**
 * Opens a rule file in place; the bytes must not change while the filter is in use.
 * Throws a `RuleFileError` for a file that it cannot read.
 */
export function openFilter(bytes: Uint8Array): Filter {
  const { header, tables, signalCount } = readRuleFile(bytes)
  const signals = new Signals(tables, signalCount)
  const ruleIds: string[] = []

  function decide(
    text?: string | null,
    sender?: string | null,
    matched?: number[]
  ): Decision {
    signals.startText()
    const trait = sender ? senderTrait(tables, sender) : undefined
    if (trait !== undefined) signals.note(trait)
    foldText(tables, text ?? "")
    scanText(tables, signals)
    // The text is not ours to keep.
    folded.source = ""
    const score = scoreSignals(tables, signals, matched)
    return { action: score >= JUNK_SCORE ? "junk" : "allow", score: score / JUNK_SCORE }
  }

  function judge(text?: string | null, sender?: string | null): Verdict {
    const matched: number[] = []
    const { action, score } = decide(text, sender, matched)
    const reasons = listReasons(tables, signals, matched, ruleIds)
    return { action, score, category: mainCategory(tables, matched), reasons }
  }

  return { header, judge, decide: (text, sender) => decide(text, sender) }
}

import { Signals } from "./matching/signals"
import { reachVerdict } from "./matching/verdict"
import { readRuleFile } from "./rule-file/read-rule-file"
import { scanText } from "./scan"
import { senderTrait } from "./sender"
import { folded, foldText } from "./text/fold"
import type { Filter, Verdict } from "./types"

/**
 * Opens a rule file in place; the bytes must not change while the filter is in use.
 * Throws a `RuleFileError` for a file that it cannot read.
 */
export function openFilter(bytes: Uint8Array): Filter {
  const { header, tables } = readRuleFile(bytes)
  const signals = new Signals(tables)
  const ruleIds: string[] = []

  function judge(text: string | null | undefined, sender?: string | null): Verdict {
    signals.startText()
    const trait = sender ? senderTrait(tables, sender) : undefined
    if (trait !== undefined) signals.note(trait)
    foldText(tables, text ?? "")
    scanText(tables, signals)
    // The text is not ours to keep.
    folded.source = ""
    return reachVerdict(tables, signals, ruleIds)
  }

  return { header, judge }
}

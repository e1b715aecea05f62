import { CATEGORIES, CAUSES, LANGUAGES, RULE_KINDS } from "../../engine"
import { NOT_AFTER, type Tables } from "../../engine/rule-file/layout"
import { Trait } from "../../engine/traits"
import type { Signal, SignalGraph } from "../signal-graph"
import type { Rule } from "../sources/parse-rules"
import { sixteenBits } from "./sixteen-bits"
import { buildTrie } from "./trie-table"

type SignalTables = Pick<
  Tables,
  "words" | "lists" | "traits" | "signals" | "joins" | "conditions" | "rules" | "ruleIds"
>

/** Lays the graph out in the rows that engine/rule-file/layout.ts describes. */
export function buildSignalTables(graph: SignalGraph): SignalTables {
  const numbers = numberSignals(graph)
  const numberOf = (signal: Signal): number => numbers.get(signal) as number
  const lists = new ListPool()

  function raisedBy(signals: (Signal | undefined)[]): number {
    const raised = new Set(signals.filter((signal) => signal !== undefined))
    for (const signal of raised) for (const parent of signal.parents) raised.add(parent)
    const kept = [...raised].filter((signal) => numbers.has(signal))
    return lists.add(kept.map(numberOf).sort((a, b) => a - b))
  }

  const words = buildTrie([...graph.words.keys(), ...graph.stems.keys()], (prefix) => {
    const stems = [...prefix].map((_, last) => graph.stems.get(prefix.slice(0, last + 1)))
    return [raisedBy([graph.words.get(prefix), ...stems]), raisedBy(stems)]
  })

  const traitCount = Object.keys(Trait).length / 2
  const traits = Array.from({ length: traitCount + 1 }, (_, trait) =>
    raisedBy([graph.traits.get(trait)])
  )

  const rules: Rule[] = []
  const filedUnder = new Map<Signal, number[]>()
  const conditions = graph.conditions.flatMap(({ all, none, outcome }, index) => {
    filedUnder.set(all[0], [...(filedUnder.get(all[0]) ?? []), index + 1])
    const terms = [lists.add(all.map(numberOf)), lists.add(none.map(numberOf))]
    return "id" in outcome
      ? [...terms, 0, rules.push(outcome)]
      : [...terms, raisedBy([outcome]), 0]
  })

  const joins = [0]
  const signals = [0, 0]
  for (const signal of numbers.keys()) {
    signals.push(
      signal.joins.length > 0 ? joins.length : 0,
      lists.add(filedUnder.get(signal) ?? [])
    )
    for (const { left, gap, isNegated, raises } of signal.joins) {
      joins.push(
        numberOf(left),
        gap + 1 + (isNegated ? NOT_AFTER : 0),
        raisedBy([raises])
      )
    }
    if (signal.joins.length > 0) joins.push(0)
  }

  return {
    words,
    traits: sixteenBits("traits", traits),
    signals: sixteenBits("signals", signals),
    joins: sixteenBits("joins", joins),
    conditions: sixteenBits("conditions", conditions),
    lists: sixteenBits("lists", lists.values),
    ...buildRuleRows(rules),
  }
}

/** Only signals that a phrase or condition reads get a number; the rest just pass theirs up. */
function numberSignals({ signals, conditions }: SignalGraph): Map<Signal, number> {
  const read = new Set([
    ...signals.flatMap((signal) => signal.joins.flatMap(({ left }) => [left, signal])),
    ...conditions.flatMap(({ all, none }) => [...all, ...none]),
  ])
  const kept = signals.filter((signal) => read.has(signal))
  return new Map(kept.map((signal, index) => [signal, index + 1]))
}

function buildRuleRows(rules: Rule[]): Pick<Tables, "rules" | "ruleIds"> {
  let ids = ""
  const rows = rules.flatMap(({ id, weight, kind, lang, category, cause }) => [
    Math.round(weight * 100),
    RULE_KINDS.indexOf(kind),
    LANGUAGES.indexOf(lang),
    CATEGORIES.indexOf(category),
    CAUSES.indexOf(cause),
    ids.length,
    (ids += id).length,
  ])
  return { rules: sixteenBits("rules", rows), ruleIds: new TextEncoder().encode(ids) }
}

/** Zero-ended runs of numbers, each stored once. */
class ListPool {
  readonly values = [0]
  private readonly offsets = new Map([["", 0]])

  add(list: number[]): number {
    const content = list.join()
    if (!this.offsets.has(content)) {
      this.offsets.set(content, this.values.length)
      this.values.push(...list, 0)
    }
    return this.offsets.get(content) as number
  }
}

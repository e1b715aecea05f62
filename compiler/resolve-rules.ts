import { SignalGraph } from "./signal-graph"
import { phraseOf } from "./sources/parse-pattern"
import type { Definition } from "./sources/parse-rules"
import type { RuleSources } from "./sources/read-rule-sources"
import { RuleSourceError, plainWords } from "./sources/source-lines"

/** Checks that the rules hang together, and builds the graph of those that have a weight. */
export function resolveRules(sources: RuleSources): SignalGraph {
  const definitions = [...sources.definitions, ...nameLists(sources)]

  const ids = new Set<string>()
  for (const { id, place } of sources.rules) {
    if (ids.has(id)) throw new RuleSourceError(place, `another rule has the id "${id}"`)
    ids.add(id)
  }
  // Lists of one name add up, so a misspelt name shows only as a list that nothing uses.
  const { usedNames } = new SignalGraph(definitions, sources.rules)
  const unused = sources.definitions.find(({ name }) => !usedNames.has(name))
  if (unused) throw new RuleSourceError(unused.place, `no rule uses "${unused.name}"`)

  const weighted = sources.rules.filter(({ weight }) => weight > 0)
  return new SignalGraph(definitions, weighted)
}

/** Each sector's names, as the lists @bank-name, @bank-weak-name and @bank-with-numbers. */
function nameLists({ organisations }: RuleSources): Definition[] {
  return organisations.flatMap(({ sector, names, weakNames, numbers, place }) =>
    Object.entries({
      name: names,
      "weak-name": weakNames,
      "with-numbers": numbers.length > 0 ? [...names, ...weakNames] : [],
    })
      .filter(([, written]) => written.length > 0)
      .map(([suffix, written]): Definition => {
        // The engine reads "E-ZPass" as one word if the rules have it as one.
        const spellings = written
          .map(plainWords)
          .flatMap((words) => [words, [words.join("")]])
        const options = spellings.map((words) => phraseOf(words, place))
        return { type: "list", name: `${sector}-${suffix}`, place, options }
      })
  )
}

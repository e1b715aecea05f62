import { LinkWord, type Tables } from "../../engine/rule-file/layout"
import { SKELETON } from "../../engine/text/characters"
import type { RuleSources } from "../sources/read-rule-sources"
import { plainWords } from "../sources/source-lines"
import { buildTrie } from "./trie-table"

const ALPHABET = 26
const SHORTEST_NAME = 3
/** Shorter words turn up inside longer ones by chance. */
const SHORTEST_UNBOUNDED = 6

export function skeletonOf(name: string): string {
  const letters = [...plainWords(name).join("")]
  return String.fromCharCode(...letters.map((letter) => SKELETON[letter.charCodeAt(0)]))
}

function boundsFor(word: string, kind: LinkWord): number {
  const letters = plainWords(word).join("")
  const both = LinkWord.NeedsBoundBefore | LinkWord.NeedsBoundAfter
  if (kind === LinkWord.WeakName) {
    return letters.length > SHORTEST_UNBOUNDED ? LinkWord.NeedsBoundBefore : both
  }
  if (letters.length >= SHORTEST_UNBOUNDED) return 0
  // No word starts with "cvs" or "usps", though "herbs" ends with "rbs".
  const isAcronym = kind === LinkWord.Name && /[^aeiouy]{3}/.test(letters)
  if (!isAcronym) return both
  return letters.length > SHORTEST_NAME ? 0 : LinkWord.NeedsBoundBefore
}

export function buildLinkWords({ linkWords, organisations }: RuleSources): Uint16Array {
  const kinds = new Map<string, number>()
  function add(words: string[], kind: LinkWord): void {
    for (const word of words) kinds.set(skeletonOf(word), kind | boundsFor(word, kind))
  }

  const names = organisations.flatMap((organisation) => organisation.names)
  const isShort = (name: string): boolean => skeletonOf(name).length < SHORTEST_NAME
  add(linkWords.fillers, LinkWord.Filler)
  add(
    [...organisations.flatMap(({ weakNames }) => weakNames), ...names.filter(isShort)],
    LinkWord.WeakName
  )
  add(linkWords.baits, LinkWord.Bait)
  add(linkWords.endings, LinkWord.Ending)
  add(
    names.filter((name) => !isShort(name)),
    LinkWord.Name
  )
  return buildTrie(kinds.keys(), (prefix) => [kinds.get(prefix) ?? 0, 0])
}

/** Learns how real names are spelt from the known domains and the bait words. */
export function buildLetterPairs(sources: RuleSources): Tables["letterPairs"] {
  const { organisations, hosts, linkWords } = sources
  const domains = [
    ...organisations.flatMap((known) => known.domains),
    ...hosts.knownServices,
  ]
  const counts = new Float64Array(ALPHABET * ALPHABET).fill(0.5)
  for (const word of [
    ...domains.map((domain) => domain.split(".")[0]),
    ...linkWords.baits,
  ]) {
    for (const [, pair] of word.matchAll(/(?=([a-z]{2}))/g)) {
      counts[(parseInt(pair[0], 36) - 10) * ALPHABET + parseInt(pair[1], 36) - 10]++
    }
  }
  return Uint8Array.from(counts, (count, index) => {
    const row = index - (index % ALPHABET)
    const total = counts.subarray(row, row + ALPHABET).reduce((sum, each) => sum + each)
    return Math.round(-8 * Math.log2(count / total))
  })
}

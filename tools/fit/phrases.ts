/** Proposes words and word pairs that scams use and the written rules may lack. */
import { parseRules, type Rule } from "../../compiler/sources/parse-rules"
import { plainWords, splitSourceLines } from "../../compiler/sources/source-lines"
import type { LabelledText } from "../labelled/labelled-texts"
import { clusterOf, type Example } from "./examples"

const WAYS = { link: "@lured-link", call: "@lured-call" }
const FEWEST_CAMPAIGNS = Number(process.env.MINC ?? 6)

/** Their collectors stripped punctuation and word endings, so their form gives them away. */
const ALTERED_SOURCE = /^(spamhunter|spamdam)/
/** No phrase is made of these alone, and none holds what a link or a mask leaves behind. */
const FUNCTION_WORDS = new Set(
  `a an the and or of to in on at for from by with as is are was be been has have will it its this
  that we you your our us me my i if not no so el la los las un una y o de del en con por para al
  se su sus tu tus le te lo es ha que si mi`.split(/\s+/)
)
const LEFTOVER = /\d|^(x+|https?|www|com|url|user|stop|[b-df-hj-np-tv-xz])$/

export interface Phrase {
  words: string
  lang: LabelledText["lang"]
  way: keyof typeof WAYS
}

function phrasesIn(text: string): Set<string> {
  const words = plainWords(text.replace(/\S*\w[./]\w\S*/g, " 0 "))
  const runs = words.flatMap((_, at) => [
    words.slice(at, at + 1),
    words.slice(at, at + 2),
  ])
  const telling = runs.filter(
    (run) =>
      !run.some((word) => LEFTOVER.test(word)) &&
      !run.every((word) => FUNCTION_WORDS.has(word))
  )
  return new Set(telling.map((run) => run.join(" ")))
}

/** Phrases of several campaigns, at least one of them seen as it was really written. */
export function proposePhrases(rows: LabelledText[]): Phrase[] {
  const uses = new Map<string, LabelledText[]>()
  for (const row of rows.filter(({ label }) => label === "scam")) {
    for (const words of phrasesIn(row.text)) {
      if (!uses.has(words)) uses.set(words, [])
      uses.get(words)?.push(row)
    }
  }
  return [...uses]
    .filter(([, found]) => new Set(found.map(clusterOf)).size >= FEWEST_CAMPAIGNS)
    .filter(([, found]) => found.some(({ source }) => !ALTERED_SOURCE.test(source)))
    .sort(([a], [b]) => a.localeCompare(b, "en"))
    .flatMap(([words, found]) => {
      const spanish = found.filter(({ lang }) => lang === "es").length
      const lang = spanish * 2 > found.length ? "es" : "en"
      return (["link", "call"] as const).map((way): Phrase => ({ words, lang, way }))
    })
}

/** Whether enough of these examples' campaigns match each rule for a phrase to get a weight. */
export function haveSupport(examples: Example[], ruleCount: number): boolean[] {
  const campaigns = Array.from({ length: ruleCount }, () => new Set<string>())
  for (const { row, matches } of examples) {
    if (row.label === "scam")
      for (const rule of matches) campaigns[rule].add(clusterOf(row))
  }
  return campaigns.map(({ size }) => size >= FEWEST_CAMPAIGNS)
}

export function phraseSource(phrase: Phrase, weight: number, id?: string): string {
  const { words, lang, way } = phrase
  const name = id ?? `phrase.${words.replace(" ", "-")}.${way}`
  return `rule ${name} ${weight} ${lang} wording\n  all ${words}, ${WAYS[way]}\n`
}

export function phraseRules(phrases: Phrase[]): Rule[] {
  // Short ids, as the rule file has no room for thousands of readable ones.
  const source = phrases
    .map((phrase, index) => phraseSource(phrase, 1, `p${index}`))
    .join("")
  return parseRules(splitSourceLines("proposed phrases", source)).rules
}

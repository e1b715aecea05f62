/** Proposes words and word pairs that scams use and the written rules may lack. */
import { parseRules, type Rule } from "../../compiler/sources/parse-rules"
import { plainWords, splitSourceLines } from "../../compiler/sources/source-lines"
import type { LabelledText } from "../labelled/labelled-texts"
import { clusterOf, type Example } from "./examples"

const FEWEST_CAMPAIGNS = 6
const FEWEST_SOURCES = 2
/** Among texts with a suspect link or a callback. */
const SCAMS_PER_REAL_TEXT = 5

/** Their collectors stripped punctuation and word endings, so their form gives them away. */
const ALTERED_SOURCE = /^(spamhunter|spamdam)/
/** No phrase is made of these alone. */
const FUNCTION_WORDS = new Set(
  `a an the and or of to in on at for from by with as is are was be been has have will can could
  it its this that we you your our us me my i if not no so some another else el la los las un una
  y o de del en con por para al se su sus tu tus le te lo es ha sido que si mi`.split(
    /\s+/
  )
)
/** What links, masks and contractions leave behind. */
const LEFTOVER = /\d|^(x+|https?|www|com|url|user|stop|ve|re|ll|nt|[b-df-hj-np-tv-xz])$/

export interface Phrase {
  words: string
  lang: LabelledText["lang"]
}

function phrasesIn(text: string, names: Set<string>): Set<string> {
  const words = plainWords(text.replace(/\S*\w[./]\w\S*/g, " 0 "))
  const runs = words
    .flatMap((_, at) => [words.slice(at, at + 1), words.slice(at, at + 2)])
    .filter((run) => !run.some((word) => LEFTOVER.test(word) || names.has(word)))
    .filter((run) => !run.every((word) => FUNCTION_WORDS.has(word)))
  return new Set(runs.map((run) => run.join(" ")))
}

/** Phrases of several campaigns and sources. An organisation's name is never one. */
export function proposePhrases(rows: LabelledText[], names: string[]): Phrase[] {
  const nameWords = new Set(names.map((name) => plainWords(name).join("")))
  const uses = new Map<string, LabelledText[]>()
  for (const row of rows.filter(({ label }) => label === "scam")) {
    for (const words of phrasesIn(row.text, nameWords)) {
      if (!uses.has(words)) uses.set(words, [])
      uses.get(words)?.push(row)
    }
  }

  return [...uses]
    .filter(([, found]) => {
      const sources = found.flatMap(({ source }) =>
        ALTERED_SOURCE.test(source) ? [] : source
      )
      const campaigns = new Set(found.map(clusterOf))
      return campaigns.size >= FEWEST_CAMPAIGNS && new Set(sources).size >= FEWEST_SOURCES
    })
    .sort(([a], [b]) => a.localeCompare(b, "en"))
    .map(([words, found]) => {
      const spanish = found.filter(({ lang }) => lang === "es").length
      return { words, lang: spanish * 2 > found.length ? "es" : "en" }
    })
}

/** For each rule, whether these examples show it often enough, and in scams above all. */
export function haveSupport(examples: Example[], ruleCount: number): boolean[] {
  const campaigns = Array.from({ length: ruleCount }, () => ({
    scam: new Set<string>(),
    legit: new Set<string>(),
  }))
  for (const { row, matches } of examples) {
    for (const rule of matches) campaigns[rule][row.label].add(clusterOf(row))
  }
  return campaigns.map(
    ({ scam, legit }) =>
      scam.size >= Math.max(FEWEST_CAMPAIGNS, legit.size * SCAMS_PER_REAL_TEXT)
  )
}

export function phraseSource({ words, lang }: Phrase, weight: number): string {
  const id = `phrase.${words.replace(" ", "-")}`
  return `rule ${id} ${weight} ${lang} wording\n  all ${words}, @suspect-way\n`
}

export function phraseRules(phrases: Phrase[]): Rule[] {
  const source = phrases.map((phrase) => phraseSource(phrase, 1)).join("")
  return parseRules(splitSourceLines("proposed phrases", source)).rules
}

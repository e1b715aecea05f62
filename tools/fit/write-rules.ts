import { readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { format } from "date-fns"
import type { Rule } from "../../compiler/sources/parse-rules"
import { VERSION_FILE } from "../../compiler/sources/read-rule-sources"
import { phraseSource, type Phrase } from "./phrases"

export const PHRASES_FILE = "phrases.rules"

/** Puts each weight in its rule's own line. Returns whether any changed. */
export function writeWeights(rules: Rule[], weights: number[]): boolean {
  const changed = rules.flatMap((rule, index) =>
    rule.weight === weights[index] ? [] : { ...rule.place, weight: weights[index] }
  )
  for (const { file, line, weight } of changed) {
    const lines = readFileSync(file, "utf8").split("\n")
    lines[line - 1] = lines[line - 1].replace(/(?<=^\s*\S+\s+\S+\s+)\S+/, String(weight))
    writeFileSync(file, lines.join("\n"))
  }
  return changed.length > 0
}

export function writePhrases(
  directory: string,
  phrases: Phrase[],
  weights: number[]
): void {
  for (const lang of ["en", "es"]) {
    const rules = phrases.flatMap((phrase, index) =>
      phrase.lang === lang && weights[index] > 0
        ? phraseSource(phrase, weights[index])
        : []
    )
    const header = "# Written by `npm run fit`, which replaces this file.\n\n"
    writeFileSync(join(directory, lang, PHRASES_FILE), header + rules.join(""))
  }
}

export function raiseVersion(directory: string, version: number): void {
  const file = join(directory, VERSION_FILE)
  const next = Math.max(version + 1, Number(format(new Date(), "yyyyMMdd'01'")))
  writeFileSync(file, readFileSync(file, "utf8").replace(String(version), String(next)))
}

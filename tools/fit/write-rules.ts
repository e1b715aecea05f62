import { readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { format } from "date-fns"
import type { RuleSources } from "../../compiler"
import { VERSION_FILE } from "../../compiler/sources/read-rule-sources"
import type { FittedRules } from "./fit-rules"
import { PHRASES_FILE, phraseSource } from "./phrases"

/** Puts each weight in its rule's own line, and raises the version if anything has changed. */
export function writeRules(
  directory: string,
  sources: RuleSources,
  fitted: FittedRules
): void {
  const before = new Map(sources.rules.map(({ id, weight }) => [id, weight]))
  const after = [...fitted.written, ...fitted.phrases]
  if (
    after.length === before.size &&
    after.every(({ id, weight }) => before.get(id) === weight)
  ) {
    return
  }

  for (const { id, weight, place } of fitted.written) {
    if (before.get(id) === weight) continue
    const lines = readFileSync(place.file, "utf8").split("\n")
    lines[place.line - 1] = lines[place.line - 1].replace(
      /(?<=^\s*\S+\s+\S+\s+)\S+/,
      `${weight}`
    )
    writeFileSync(place.file, lines.join("\n"))
  }

  for (const language of ["en", "es"]) {
    const rules = fitted.phrases.filter(({ lang }) => lang === language).map(phraseSource)
    const header = "# Written by `npm run fit`, which replaces this file.\n\n"
    writeFileSync(join(directory, language, PHRASES_FILE), header + rules.join(""))
  }

  const file = join(directory, VERSION_FILE)
  const next = Math.max(sources.version + 1, Number(format(new Date(), "yyyyMMdd'01'")))
  writeFileSync(file, readFileSync(file, "utf8").replace(`${sources.version}`, `${next}`))
}

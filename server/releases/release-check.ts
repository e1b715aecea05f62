import { readdirSync, readFileSync } from "node:fs"
import path from "node:path"
import { z } from "zod"
import { MAX_RULE_FILE_BYTES } from "../../contract"
import { failedKnownTexts, openFilter, type Filter } from "../../engine"
import { OperatorError } from "../operator-error"

const TEXTS_DIRECTORY = path.join(__dirname, "../../texts")
const FAULTS_SHOWN = 10

const labelledTextSchema = z.object({
  label: z.enum(["scam", "legit"]),
  sender: z.string().nullish(),
  text: z.string(),
})

export class UnfitRelease extends OperatorError {
  constructor(cause: string, faults: string[] = []) {
    const shown = faults.slice(0, FAULTS_SHOWN).map((fault) => `\n  ${fault}`)
    super(`Nothing was published: ${cause}.${shown.join("")}`)
  }
}

function* readLegitimateTexts() {
  const files = readdirSync(TEXTS_DIRECTORY, { recursive: true, encoding: "utf8" })
  for (const file of files.filter((name) => name.endsWith(".jsonl")).sort()) {
    const lines = readFileSync(path.join(TEXTS_DIRECTORY, file), "utf8").split("\n")
    for (const [index, line] of lines.entries()) {
      if (!line.trim()) continue
      const { label, ...message } = labelledTextSchema.parse(JSON.parse(line))
      if (label === "legit") yield { ...message, place: `texts/${file}:${index + 1}` }
    }
  }
}

function findNewlyJunked(candidate: Filter, bundled: Filter): string[] {
  return [...readLegitimateTexts()].flatMap(({ text, sender, place }) => {
    const { action, reasons } = candidate.judge(text, sender)
    if (action === "allow" || bundled.judge(text, sender).action === "junk") return []
    const [{ ruleId, spans }] = reasons
    const matched = spans.map(({ start, end }) => text.slice(start, end))
    return `${place}: ${ruleId} matched ${JSON.stringify(matched.join(" … "))}`
  })
}

/** Throws unless phones would install the file, and it hides nothing legitimate. */
export function checkRelease(bytes: Uint8Array, bundled: Filter) {
  if (bytes.length > MAX_RULE_FILE_BYTES) {
    throw new UnfitRelease(
      `the file is ${bytes.length} bytes, and phones take ${MAX_RULE_FILE_BYTES} at most`
    )
  }
  const candidate = openFilter(bytes)
  const junked = findNewlyJunked(candidate, bundled)
  if (junked.length > 0) {
    throw new UnfitRelease(
      `the file junks ${junked.length} of the legitimate test texts that the bundled rules allow`,
      junked
    )
  }
  const failed = failedKnownTexts(candidate)
  if (failed.length > 0) {
    throw new UnfitRelease("phones would refuse a file that gets these wrong", failed)
  }
}

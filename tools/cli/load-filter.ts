import { readFileSync } from "node:fs"
import path from "node:path"
import { crc32 } from "node:zlib"
import { type Filter, hasValidChecksum, openFilter, RuleFileError } from "../../engine"
import { explained, Failure } from "./failure"

// This runs as generated/cli.js, beside the bundled rules.
const BUNDLED_RULES = path.join(__dirname, "rules.bin")

/** The phone falls back to the bundled rules. Here that would pass for the named file's verdicts. */
export function loadFilter(file = BUNDLED_RULES): Filter {
  const refusal = (cause: string) =>
    new Failure(`cannot use the rules in ${file}: ${cause}`)
  try {
    const bytes = readFileSync(file)
    const filter = openFilter(bytes)
    if (!hasValidChecksum(bytes, crc32)) throw refusal("the checksum does not match")
    return filter
  } catch (error) {
    if (error instanceof RuleFileError) throw refusal(error.message)
    throw explained(error, `read ${file}`)
  }
}

import { readFileSync, statSync } from "node:fs"
import { OperatorError } from "./operator-error"

const MAX_FILE_MEGABYTES = 200

/** Reads a file that the operator named, as UTF-8 with or without a byte-order mark. */
export function readTextFile(file: string): string {
  try {
    if (statSync(file).size > MAX_FILE_MEGABYTES * 1e6) {
      throw new Error(`it is larger than ${MAX_FILE_MEGABYTES} MB`)
    }
    return new TextDecoder("utf-8", { fatal: true }).decode(readFileSync(file))
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException
    const cause =
      code === "ERR_ENCODING_INVALID_ENCODED_DATA" ? "it is not UTF-8 text" : message
    throw new OperatorError(`Cannot read ${file}: ${cause}.`)
  }
}

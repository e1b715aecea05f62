import * as z from "zod/mini"
import type { BadLine, Line } from "./lines"

export const INPUT_FORMATS = ["jsonl", "text"] as const
export type InputFormat = (typeof INPUT_FORMATS)[number]

export interface Message {
  text: string
  sender?: string
}

const LINES_TO_GUESS_FROM = 20
const JSON_LINES_NAME = /\.(jsonl|ndjson)$/i
// An object or an array of them, however broken, but not a text such as "{Bank} alert".
const JSON_START = /^(\{(?![^":}]+\})|\[\s*(\{|$))/
const NOT_JSON =
  "not valid JSON; write one whole object a line, or add --format text for plain texts"

const recordSchema = z.object(
  {
    // A picture has no text.
    text: z.nullable(z.string('needs "text", as a string')),
    // Spreadsheets export short codes as numbers.
    sender: z.nullish(z.union([z.string(), z.number()], '"sender" must be a string')),
  },
  'not a JSON object; each line must be like {"text":"…"}'
)

/** One format for the whole input, so that a broken record is never judged as a plain text. */
export function guessFormat(name: string, firstLines: Line[]): InputFormat {
  const holdsJson = firstLines
    .slice(0, LINES_TO_GUESS_FROM)
    .some((line) => "content" in line && JSON_START.test(line.content))
  return holdsJson || JSON_LINES_NAME.test(name) ? "jsonl" : "text"
}

export function readMessage(line: Line, format: InputFormat): Message | BadLine {
  if ("problem" in line) return line
  const { number, content } = line
  if (format === "text") return { text: content }

  let value: unknown
  try {
    value = JSON.parse(content)
  } catch {
    return { number, problem: NOT_JSON }
  }
  const record = recordSchema.safeParse(value)
  return record.success
    ? { text: record.data.text ?? "", sender: record.data.sender?.toString() }
    : { number, problem: record.error.issues[0].message }
}

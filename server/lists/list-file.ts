import path from "node:path"
import { OperatorError } from "../operator-error"
import { readTextFile } from "../read-text-file"
import { sha256 } from "../sha256"
import { printable } from "./skipped"

// A spreadsheet's error (#N/A, #REF!) or a first heading of "#" starts a row, not a comment.
const COMMENT = /^\s*(!|\/\/).*|(^|\s)#(?![A-Z/0!?]*[,;]).*/
const CELL_SEPARATOR = /[,;\t]|(?<!\|)\|(?!\|)/
// A byte-order mark in mid-file, also as an editor mangles it, where lists were joined.
const STRAY_BYTE_ORDER_MARK = /^(\ufeff|ï»¿|ôªø)/i

export interface ListRow {
  /** The file's name and the line's number. */
  place: string
  text: string
  /** The different values that the row's cells hold. A plain list has one cell a row. */
  values: string[]
}

export interface ListKind {
  name: string
  /** The values among a row's cells, which may also be ranks, dates or headings. */
  parseRow(cells: string[], text: string): string[]
}

function* linesOf(text: string) {
  let number = 1
  for (const [, line] of text.matchAll(/([^\r\n]*)(?:\r\n?|\n|$)/g)) {
    yield { number: number++, line }
  }
}

/** The rows of list files, without blank lines and comments. A file given twice counts once. */
export function* readRows(files: string[], kind: ListKind): Generator<ListRow> {
  const seen = new Set<string>()
  for (const file of files) {
    const content = readTextFile(file)
    const digest = sha256(content)
    if (seen.has(digest)) continue
    seen.add(digest)

    const name = path.basename(file)
    let hasValue = false
    let lastRow = ""
    for (const { number, line } of linesOf(content)) {
      const text = line.replace(STRAY_BYTE_ORDER_MARK, "").replace(COMMENT, "").trim()
      const cells = text
        .split(CELL_SEPARATOR)
        .map((cell) => cell.replace(/["']/g, "").trim())
        .filter(Boolean)
      if (cells.length === 0) continue
      const values = [...new Set(kind.parseRow(cells, text))]
      hasValue ||= values.length > 0
      lastRow = text
      yield { place: `${name}:${number}`, text, values }
    }
    // An error page saved in a list's place would otherwise empty the next release.
    if (!hasValue) {
      const ending = lastRow && ` Its last row is: ${printable(lastRow)}`
      throw new OperatorError(`${file} holds no ${kind.name}.${ending}`)
    }
  }
}

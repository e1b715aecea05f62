import { isUtf8 } from "node:buffer"
import { Failure } from "./failure"

const MAX_LINE_MEGABYTES = 32
export const MAX_LINE_BYTES = MAX_LINE_MEGABYTES * 1024 * 1024

const LF = 0x0a
const CR = 0x0d
const SAVE_AS_UTF8 = "not UTF-8 text; save it as UTF-8"
// eslint-disable-next-line no-control-regex
const UTF16_START = /^(\xff\xfe|\xfe\xff|.\x00.\x00|\x00.\x00.)/s

export interface BadLine {
  number: number
  problem: string
}
export type Line = { number: number; content: string } | BadLine

/** Cuts chunks of bytes into numbered lines at LF, CRLF or CR, and drops the blank ones. */
class LineSplitter {
  private count = 0
  private unfinished: Buffer[] = []
  private unfinishedBytes = 0
  private endedOnCr = false

  split(chunk: Buffer): Line[] {
    const lines: Line[] = []
    let start = this.endedOnCr && chunk[0] === LF ? 1 : 0
    let lf = -1
    let cr = -1
    for (;;) {
      if (lf < start) lf = indexOrEnd(chunk, LF, start)
      if (cr < start) cr = indexOrEnd(chunk, CR, start)
      const end = Math.min(lf, cr)
      if (end === chunk.length) break
      this.finishLine(lines, chunk, start, end)
      start = end + (chunk[end] === CR && chunk[end + 1] === LF ? 2 : 1)
    }
    this.keep(chunk.subarray(start))
    this.endedOnCr = chunk[chunk.length - 1] === CR
    return lines
  }

  private keep(bytes: Buffer) {
    this.unfinishedBytes += bytes.length
    if (this.unfinishedBytes > MAX_LINE_BYTES) this.unfinished = []
    else if (bytes.length > 0) this.unfinished.push(bytes)
  }

  private finishLine(lines: Line[], chunk: Buffer, start: number, end: number) {
    const number = ++this.count
    let line: Line
    if (this.unfinishedBytes + end - start > MAX_LINE_BYTES) {
      line = { number, problem: `longer than ${MAX_LINE_MEGABYTES} MB` }
    } else if (this.unfinishedBytes > 0) {
      const whole = Buffer.concat([...this.unfinished, chunk.subarray(start, end)])
      line = decode(number, whole, 0, whole.length)
    } else {
      line = decode(number, chunk, start, end)
    }
    if (this.unfinishedBytes > 0) this.unfinished = []
    this.unfinishedBytes = 0
    if ("problem" in line || line.content) lines.push(line)
  }
}

function indexOrEnd(chunk: Buffer, byte: number, from: number): number {
  const index = chunk.indexOf(byte, from)
  return index < 0 ? chunk.length : index
}

function decode(number: number, bytes: Buffer, start: number, end: number): Line {
  // trim() also takes off a byte-order mark.
  const content = bytes.toString("utf8", start, end).trim()
  return content.includes("\ufffd") && !isUtf8(bytes.subarray(start, end))
    ? { number, problem: SAVE_AS_UTF8 }
    : { number, content }
}

/** Yields a batch for each chunk, since an await for each line costs as much as judging it. */
export async function* readLines(chunks: AsyncIterable<Buffer>): AsyncGenerator<Line[]> {
  const splitter = new LineSplitter()
  let isFirst = true
  for await (const chunk of chunks) {
    // Most lines of a UTF-16 file are valid UTF-8, and would be judged as nonsense.
    if (isFirst && UTF16_START.test(chunk.toString("latin1", 0, 4))) {
      throw new Failure(`the input is UTF-16, ${SAVE_AS_UTF8}`)
    }
    isFirst = false
    yield splitter.split(chunk)
  }
  yield splitter.split(Buffer.of(LF))
}

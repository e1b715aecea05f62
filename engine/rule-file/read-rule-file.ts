import { TIERS, type RuleFileHeader } from "../types"
import {
  CHECKSUM_BYTES,
  DIRECTORY_END,
  Header,
  MAGIC,
  RULE_FORMAT,
  SECTIONS,
  SECTION_NAMES,
  type Tables,
} from "./layout"

export type RuleFileProblem = "truncated" | "corrupt" | "unknown-format"

export class RuleFileError extends Error {
  readonly problem: RuleFileProblem

  constructor(problem: RuleFileProblem, message: string) {
    super(message)
    this.name = "RuleFileError"
    this.problem = problem
  }
}

export interface RuleFile {
  header: RuleFileHeader
  tables: Tables
  signalCount: number
}

/** Checks the header and the bounds of each table, and reads none of the tables. */
export function readRuleFile(file: Uint8Array): RuleFile {
  // Typed arrays need aligned memory. A mapped file has it; a pooled Buffer may not.
  const bytes = file.byteOffset % 4 === 0 ? file : new Uint8Array(file)
  const fields = new Uint32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2)
  checkHeader(fields, bytes.length)

  const tables: Record<string, unknown> = {}
  for (let index = 0; index < SECTION_NAMES.length; index++) {
    const name = SECTION_NAMES[index]
    const Table = SECTIONS[name]
    const offset = fields[Header.Size + index * 2]
    const size = fields[Header.Size + index * 2 + 1]
    const fits = offset >= DIRECTORY_END && offset + size <= bytes.length - CHECKSUM_BYTES
    if (!fits || offset % 8 !== 0 || size % Table.BYTES_PER_ELEMENT !== 0) {
      throw new RuleFileError("corrupt", `its table "${name}" is out of bounds`)
    }
    tables[name] = new Table(
      bytes.buffer as ArrayBuffer,
      bytes.byteOffset + offset,
      size / Table.BYTES_PER_ELEMENT
    )
  }

  return {
    header: {
      format: RULE_FORMAT,
      tier: TIERS[fields[Header.Tier]],
      version: fields[Header.Version],
      builtAt: new Date(fields[Header.BuiltAtSeconds] * 1000).toISOString(),
      ruleCount: fields[Header.RuleCount],
    },
    tables: tables as Tables,
    signalCount: fields[Header.SignalCount],
  }
}

function checkHeader(fields: Uint32Array, length: number): void {
  if (fields.length > Header.Magic && fields[Header.Magic] !== MAGIC) {
    throw new RuleFileError("unknown-format", "it is not a rule file")
  }
  if (fields.length > Header.Format && fields[Header.Format] !== RULE_FORMAT) {
    throw new RuleFileError(
      "unknown-format",
      `it has rule format ${fields[Header.Format]}, and this version reads format ${RULE_FORMAT}`
    )
  }
  if (length < DIRECTORY_END || length < fields[Header.FileBytes]) {
    throw new RuleFileError("truncated", `it is cut off after ${length} bytes`)
  }
  const isInRange =
    fields[Header.Tier] < TIERS.length && fields[Header.SignalCount] <= 0xffff
  if (length > fields[Header.FileBytes] || !isInRange) {
    throw new RuleFileError("corrupt", "its header does not describe it")
  }
}

/** The host brings its native CRC-32: without a JIT, one in JavaScript takes 120 ms. */
export function hasValidChecksum(
  bytes: Uint8Array,
  crc32: (data: Uint8Array) => number
): boolean {
  const end = bytes.length - CHECKSUM_BYTES
  if (end < 0) return false
  const stored = new DataView(bytes.buffer, bytes.byteOffset).getUint32(end, true)
  return stored === crc32(bytes.subarray(0, end)) >>> 0
}

/** Ascending little-endian Int64s: the bytes of the call-label file. */
export function readReportedNumbers(bytes: Uint8Array): Uint8Array {
  return readRuleFile(bytes).tables.reportedNumbers
}

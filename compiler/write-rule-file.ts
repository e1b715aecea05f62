import { crc32 } from "node:zlib"
import { RULE_FORMAT, TIERS, type Tier } from "../engine"
import {
  CHECKSUM_BYTES,
  DIRECTORY_END,
  Header,
  MAGIC,
  SECTION_NAMES,
  type Tables,
} from "../engine/rule-file/layout"
import { readRuleFile } from "../engine/rule-file/read-rule-file"

export interface Stamp {
  version: number
  builtAt: Date
}

const alignUp = (offset: number): number => Math.ceil(offset / 8) * 8

export function writeRuleFile(
  header: Stamp & { tier: Tier; ruleCount: number; signalCount: number },
  tables: Tables
): Uint8Array {
  let end = DIRECTORY_END
  const sections = SECTION_NAMES.map((name) => {
    const { buffer, byteOffset, byteLength } = tables[name]
    const offset = alignUp(end)
    end = offset + byteLength
    return { offset, content: new Uint8Array(buffer, byteOffset, byteLength) }
  })

  const bytes = new Uint8Array(end + CHECKSUM_BYTES)
  const fields = new Uint32Array(bytes.buffer, 0, DIRECTORY_END / 4)
  fields[Header.Magic] = MAGIC
  fields[Header.Format] = RULE_FORMAT
  fields[Header.Tier] = TIERS.indexOf(header.tier)
  fields[Header.Version] = header.version
  fields[Header.BuiltAtSeconds] = header.builtAt.getTime() / 1000
  fields[Header.RuleCount] = header.ruleCount
  fields[Header.SignalCount] = header.signalCount
  fields[Header.FileBytes] = bytes.length
  sections.forEach(({ offset, content }, index) => {
    fields.set([offset, content.length], Header.Size + index * 2)
    bytes.set(content, offset)
  })
  new DataView(bytes.buffer).setUint32(end, crc32(bytes.subarray(0, end)), true)
  return bytes
}

/** The same rules as a new version, which is how a bad release is undone. */
export function restampRuleFile(bytes: Uint8Array, stamp: Stamp): Uint8Array {
  const { header, tables, signalCount } = readRuleFile(bytes)
  return writeRuleFile({ ...header, ...stamp, signalCount }, tables)
}

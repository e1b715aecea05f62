/**
 * Folding turns a text into plain lower-case ASCII, and remembers where each character
 * came from and how it was written:
 *
 *   "𝐏аy [.] Ñ"  →  chars "pay.n", marks [Styled, LookAlike, 0, LookAlike, Accented]
 *
 * The buffers are shared, as one text is judged at a time.
 */
import { FoldCell, FoldKind, type Tables } from "../rule-file/layout"
import { Char, charMap, charSet } from "./characters"

/** The longest SMS, in 255 parts, holds 39,015 characters. */
export const MAX_TEXT_LENGTH = 40_000

export const enum Mark {
  Accented = 1 << FoldKind.Accented,
  Styled = 1 << FoldKind.Styled,
  LookAlike = 1 << FoldKind.LookAlike,
  AfterInvisible = 1 << 4,
  Capital = 1 << 5,
  /** Real adverts use styled letters too. */
  Disguise = LookAlike | AfterInvisible,
}

/** Readers may look this far past the end, and find `Char.End`. */
const PADDING = 8
const FOLDED_CAPACITY = MAX_TEXT_LENGTH + 1 + PADDING

// Without a JIT, a write costs 1 ns to a plain array and 20 ns to a typed one.
export const chars: number[] = []
export const marks = new Uint8Array(FOLDED_CAPACITY)
/** How far each character has moved from its place in the text as written. */
const shifts = new Uint16Array(FOLDED_CAPACITY)

export const folded = {
  source: "",
  length: 0,
  /** The places of the dots and colons, around which links are looked for. */
  anchors: [] as number[],
  hasDisguise: false,
}

const IS_CLOSER = charSet(")]}>")
const IS_OPENER = charSet("([{<")
const WRITTEN_DOTS = [".", "dot", "punto"]

const UNREMARKABLE = 'abcdefghijklmnopqrstuvwxyz0123456789 \n!"#$%&(*+,-/;=?@[_'
/** The characters that at most change their case. */
const PLAIN = charMap(
  UNREMARKABLE + UNREMARKABLE.toUpperCase(),
  UNREMARKABLE + UNREMARKABLE
)

export function foldText(tables: Tables, text: string): void {
  const { foldPages, foldCells } = tables
  const output = chars
  const anchors: number[] = []
  const plain = PLAIN
  let end = Math.min(text.length, MAX_TEXT_LENGTH)
  let length = 0
  let pending = 0
  let seen = 0
  let shiftedFrom = 0
  let shift = 0
  marks.fill(0, 0, folded.length + PADDING)

  for (let at = 0; at < end; at++) {
    if (at - length !== shift) {
      shifts.fill(shift, shiftedFrom, length)
      shift = at - length
      shiftedFrom = length
    }
    let code = text.charCodeAt(at)
    if (pending === 0) {
      for (
        let char;
        code < 128 && (char = plain[code]) !== 0;
        code = text.charCodeAt(at)
      ) {
        if (char !== code) marks[length] = Mark.Capital
        output[length++] = char
        if (++at === end) break
      }
      if (at === end) break
    }

    if (code >= 0xd800 && (code = text.codePointAt(at) as number) > 0xffff) at++
    const cell = foldCells[(foldPages[code >> 8] << 8) | (code & 0xff)]
    const kind = cell >> FoldCell.KindShift
    let char = cell & FoldCell.CharMask
    if (char === 0) {
      if (kind === FoldKind.LookAlike) pending = Mark.AfterInvisible
      continue
    }
    if (kind !== FoldKind.Plain) pending |= 1 << kind
    if (char >= Char.CapitalA && char <= Char.CapitalZ) {
      char += Char.A - Char.CapitalA
      pending |= Mark.Capital
    }
    if (pending !== 0) marks[length] = pending
    output[length++] = char

    const second = (cell >> FoldCell.CharBits) & FoldCell.CharMask
    if (second !== 0) {
      marks[length] = pending
      output[length++] = second
      // A ligature grows, so the buffers fill before the text ends.
      end = Math.min(end, at + 1 + MAX_TEXT_LENGTH - length)
    } else if (char === Char.Colon) anchors.push(length - 1)
    else if (char === Char.Dot) {
      // "name .com" and "name. com" hide a link from filters, but not from readers.
      const skip = text.charCodeAt(at + 1) === Char.Space ? 1 : 0
      const follows = charBefore(length - 1) === Char.Space
      if ((skip === 1 || follows) && startsWithCom(text, at + 1 + skip)) {
        at += skip
        if (follows) output[--length - 1] = Char.Dot
      }
      anchors.push(length - 1)
    } else if (IS_CLOSER[char] === 1) {
      const dot = writtenDotBefore(length - 1)
      if (dot >= 0) {
        marks.fill(0, dot, length)
        marks[dot] = Mark.LookAlike
        output[dot] = Char.Dot
        anchors.push(dot)
        length = dot + 1
        if (text.charCodeAt(at + 1) === Char.Space) at++
      }
    }
    seen |= pending
    pending = 0
  }

  shifts.fill(shift, shiftedFrom, length)
  shifts[length] = end - length
  for (let at = length; at < length + PADDING; at++) output[at] = Char.End
  folded.source = text
  folded.length = length
  folded.anchors = anchors
  folded.hasDisguise = (seen & Mark.Disguise) !== 0
}

/** Where a folded character starts in the text as written. */
export function originOf(at: number): number {
  return (at + shifts[at]) & 0xffff
}

function startsWithCom(text: string, at: number): boolean {
  return text.startsWith("com", at) && !(text.charCodeAt(at + 3) >= Char.CapitalA)
}

/** Where a "[.]" or " (dot)" that closes here starts, or -1. */
function writtenDotBefore(closer: number): number {
  for (let index = 0; index < WRITTEN_DOTS.length; index++) {
    const opener = closer - WRITTEN_DOTS[index].length - 1
    if (opener < 1 || IS_OPENER[chars[opener]] === 0) continue
    if (readsAs(opener + 1, WRITTEN_DOTS[index])) {
      return chars[opener - 1] === Char.Space ? opener - 1 : opener
    }
  }
  return -1
}

export function readsAs(start: number, word: string): boolean {
  if (start < 0) return false
  for (let index = 0; index < word.length; index++) {
    if (chars[start + index] !== word.charCodeAt(index)) return false
  }
  return true
}

export function charBefore(at: number): number {
  return at > 0 ? chars[at - 1] : Char.End
}

export function isCapital(at: number): boolean {
  return (marks[at] & Mark.Capital) !== 0
}

/** The marks of a stretch. Something invisible before its first character is outside it. */
export function marksOf(start: number, end: number): number {
  let found = marks[start] & ~Mark.AfterInvisible
  for (let at = start + 1; at < end; at++) found |= marks[at]
  return found
}

/** The end of the run of `members` that starts here. */
export function endOfRun(start: number, members: Uint8Array): number {
  let end = start
  while (members[chars[end]] === 1) end++
  return end
}

/** The start of the run of `members` that ends here, no earlier than `limit`. */
export function startOfRun(end: number, members: Uint8Array, limit: number): number {
  let start = end
  while (start > limit && members[chars[start - 1]] === 1) start--
  return start
}

/**
 * Finds the rule word behind a broken spelling: "upd4te", "p@y", "PayPaI", "sus-pended",
 * "ac count", "U S P S", or the "Citi" of "CitiAlert". It follows the trie, which dies out
 * within a few characters, so its cost is bounded by the longest word in the rules.
 */
import { TRIE_ROOT, TrieRow, childOf } from "../rule-file/trie"
import {
  Char,
  IS_DIGIT,
  IS_LETTER,
  IS_WORD_CHAR,
  STANDS_FOR,
  charSet,
} from "./characters"
import { Mark, chars, endOfRun, isCapital, marks } from "./fold"

export const IS_JOINER = charSet(" \n-._*&/,+~|^:")

const SHORTEST_PART = 4
const SHORTEST_GLUED_NUMBER = 3
const SHORTEST_SPLIT_WORD = 5
/** The most spaced letters taken as the ending of a stem. */
const LONGEST_ENDING = 5
const LONGEST_WORD = 24

const enum Repair {
  Substituted = 1,
  Joined = 2,
  JoinedOverSpace = 4,
  /** Some piece is longer than one character. */
  LongPiece = 8,
}

export const mended = { signals: 0, end: 0, isDisguised: false }

let trie: Uint16Array = new Uint16Array(0)
let wordStart = 0
let mayHaveEnding = false

/** Fills `mended` with the longest word that starts here and ends by `limit`, if there is one. */
export function mendWord(words: Uint16Array, start: number, limit: number): boolean {
  trie = words
  wordStart = start
  mended.signals = 0
  mended.end = start
  mayHaveEnding = false
  follow(TRIE_ROOT, start, start, 0, 0)
  if (mayHaveEnding) {
    mended.end = endOfSpelling(mended.end, chars[mended.end - 2], LONGEST_ENDING)
  }

  // In "a.b.o.u.t" the dots show where the word ends, so no part of it is a word of its own.
  const joiner = chars[start + 1]
  if (joiner !== Char.Space && IS_JOINER[joiner] === 1) {
    const end = endOfSpelling(start + 1, joiner, LONGEST_WORD)
    if (end > mended.end && end - start > SHORTEST_PART) {
      mended.signals = 0
      mended.end = end
      mended.isDisguised = false
    }
  }
  return mended.end > start && mended.end <= limit
}

/** The signals of exactly this stretch as a word, or 0. */
export function wordAt(words: Uint16Array, start: number, end: number): number {
  let node = TRIE_ROOT
  for (let at = start; at < end; at++) {
    const child = childOf(words, node, chars[at])
    if (child === 0) return words[node + TrieRow.Stem]
    node = child
  }
  return words[node + TrieRow.Whole]
}

function follow(
  node: number,
  at: number,
  pieceStart: number,
  stemBeforePiece: number,
  repairs: number
): void {
  for (; node !== 0; at++) {
    const char = chars[at]
    if (STANDS_FOR[char] !== 0 || marks[at] !== 0) {
      substitute(node, at, pieceStart, stemBeforePiece, repairs)
    }

    if (IS_WORD_CHAR[char] === 1) {
      if (at > pieceStart) {
        repairs |= Repair.LongPiece
        if (startsNewPart(at)) offer(trie[node + TrieRow.Whole], at, pieceStart, repairs)
      }
      const child = childOf(trie, node, char)
      const stem = trie[node + TrieRow.Stem]
      if (child === 0 && stem !== stemBeforePiece) {
        offer(stem, endOfRun(at, IS_WORD_CHAR), pieceStart, repairs)
      }
      node = child
      continue
    }

    if (at === pieceStart) return
    const stem = trie[node + TrieRow.Stem]
    const whole = trie[node + TrieRow.Whole]
    const isSpelledOut = (repairs & (Repair.Joined | Repair.LongPiece)) === Repair.Joined
    if (whole !== stemBeforePiece && offer(whole, at, pieceStart, repairs)) {
      mayHaveEnding = isSpelledOut && stem !== 0
    }
    if (
      IS_JOINER[char] === 0 ||
      (isSpelledOut && char === Char.Space && chars[at - 2] !== char)
    )
      return
    repairs |= char <= Char.Space ? Repair.Joined | Repair.JoinedOverSpace : Repair.Joined
    // "U. S. P. S." has two characters between its letters.
    if (char > Char.Space && chars[at + 1] === Char.Space && at === pieceStart + 1) {
      repairs |= Repair.JoinedOverSpace
      at++
    }
    pieceStart = at + 1
    stemBeforePiece = stem
  }
}

/** Goes on with each letter that the character here may stand for. */
function substitute(
  node: number,
  at: number,
  pieceStart: number,
  stemBeforePiece: number,
  repairs: number
): void {
  const char = chars[at]
  const isStroke = char === Char.I || char === Char.L
  if (isStroke && (marks[at] & (Mark.LookAlike | Mark.Styled)) === 0) {
    // Only a capital I passes for an l, and only a lower-case word gives it away.
    if (
      char === Char.L ||
      (at > wordStart && isCapital(at - 1) && chars[at - 1] !== Char.I)
    ) {
      if (char === Char.L || IS_LETTER[chars[at + 1]] === 0 || isCapital(at + 1)) return
    }
  }
  const letter = isStroke ? Char.I : STANDS_FOR[char]
  if (letter === 0) return
  if (char === Char.Bang && IS_LETTER[chars[at + 1]] === 0) return

  const now = repairs | Repair.Substituted | (at > pieceStart ? Repair.LongPiece : 0)
  if (letter !== char) {
    follow(childOf(trie, node, letter), at + 1, pieceStart, stemBeforePiece, now)
  }
  if (letter === Char.I && char !== Char.L) {
    follow(childOf(trie, node, Char.L), at + 1, pieceStart, stemBeforePiece, now)
  }
}

/** The "A" of "CitiAlert", or the "8" of "call8005550142". */
function startsNewPart(at: number): boolean {
  if (IS_LETTER[chars[at - 1]] === 0) return false
  if (isCapital(at)) return at - wordStart >= SHORTEST_PART && !isCapital(at - 1)
  return at - wordStart > 1 && endOfRun(at, IS_DIGIT) - at >= SHORTEST_GLUED_NUMBER
}

/** Takes the "e d" of "s u s p e n d e d", unless the spacing runs on past `most` letters. */
function endOfSpelling(start: number, joiner: number, most: number): number {
  let end = start
  while (
    chars[end] === joiner &&
    IS_WORD_CHAR[chars[end + 1]] === 1 &&
    IS_WORD_CHAR[chars[end + 2]] === 0
  ) {
    end += 2
    if (end - start > most * 2) return start
  }
  return end
}

function offer(
  signals: number,
  end: number,
  lastPiece: number,
  repairs: number
): boolean {
  if (signals === 0 || end <= mended.end) return false
  const isSpelledOut = (repairs & (Repair.Joined | Repair.LongPiece)) === Repair.Joined
  if (!isSpelledOut && (repairs & Repair.JoinedOverSpace) !== 0) {
    // "ac count" is one word, but "con firma" and "lot to" end in a word of their own.
    if (end - wordStart <= SHORTEST_SPLIT_WORD || wordAt(trie, lastPiece, end) !== 0)
      return false
  }
  mended.signals = signals
  mended.end = end
  mended.isDisguised = isSpelledOut
    ? end - wordStart >= SHORTEST_PART * 2 - 1
    : (repairs & Repair.Substituted) !== 0 && end - wordStart >= SHORTEST_PART
  return true
}

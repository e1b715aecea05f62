/** Hands each word and number of a stretch to the signals as a token. This is the hot loop. */
import { tokens, type Signals } from "./matching/signals"
import { found, readNumber } from "./numbers/read-number"
import type { Tables } from "./rule-file/layout"
import { TRIE_ROOT, TrieRow } from "./rule-file/trie"
import { Char, IS_DIGIT, IS_LETTER, IS_WORD_CHAR, STANDS_FOR } from "./text/characters"
import { Mark, chars, folded, marks, marksOf } from "./text/fold"
import { IS_JOINER, mendWord, mended, wordAt } from "./text/mend-word"
import { Trait } from "./traits"

const SHORTEST_DISGUISED_WORD = 4

export function scanWords(
  tables: Tables,
  signals: Signals,
  start: number,
  limit: number
): void {
  // Without a JIT, a table reads three times as fast from a local.
  const { words } = tables
  const text = chars
  const written = marks
  const isWordChar = IS_WORD_CHAR
  const { hasDisguise } = folded
  let strayLetterEnd = -2

  for (let at = start; at < limit; at++) {
    let char = text[at]
    if (char < Char.A || isWordChar[char] === 0) {
      if (char === Char.Space) continue
      if (IS_DIGIT[char] === 0 && !standsForFirstLetter(at)) continue
    }
    // A number may start with an "O" for a zero.
    const isNumber = IS_DIGIT[char === Char.O ? text[at + 1] : char] === 1
    if (isNumber && readNumber(tables, at, limit)) {
      signals.addToken(found.start, found.end, wordAt(words, at, found.end))
      signals.note(found.trait)
      if (found.kind !== undefined) signals.note(found.kind)
      at = found.end - 1
      continue
    }

    // Most words are plainly spelt, and this walk (`childOf`, inlined) settles them.
    let node = TRIE_ROOT
    let end = at
    let oddMarks = char === Char.I || hasDisguise ? written[at] : 0
    if (char <= Char.Nine) oddMarks = Mark.LookAlike
    for (;;) {
      const child: number = (words[node] + char) << 2
      if (words[child + TrieRow.Parent] << 2 !== node) break
      node = child
      char = text[++end]
      oddMarks |= written[end]
    }

    let list: number
    let mayBeBroken: boolean
    if (isWordChar[char] === 1) {
      list = words[node + TrieRow.Stem]
      mayBeBroken = list === 0 && (oddMarks !== 0 || char <= Char.Nine)
    } else {
      list = words[node + TrieRow.Whole]
      if (list === 0 && oddMarks !== 0) mayBeBroken = true
      else if (char !== Char.Space && IS_JOINER[char] === 0)
        mayBeBroken = STANDS_FOR[char] !== 0
      else if (end === at + 1)
        mayBeBroken = char !== Char.Space || isWordChar[text[end + 2]] === 0
      else {
        const next = text[end + 1]
        const child = (words[node] + (STANDS_FOR[next] || next)) << 2
        mayBeBroken = words[child + TrieRow.Parent] << 2 === node
      }
    }

    let isDisguised = false
    if (mayBeBroken && mendWord(words, at, limit)) {
      list = mended.signals
      end = mended.end
      isDisguised = mended.isDisguised
    } else while (isWordChar[text[end]] === 1) end++
    if (end > limit) end = limit
    if (end === at) continue

    // The letters of a spaced word that no rule holds count as one word, like the word itself.
    if (end !== at + 1) signals.addToken(at, end, list)
    else {
      if (at === strayLetterEnd + 1 && list === 0) tokens[signals.lastToken] += 2
      else signals.addToken(at, end, list)
      strayLetterEnd = end
    }

    if (hasDisguise && list !== 0 && end - at >= SHORTEST_DISGUISED_WORD) {
      isDisguised ||= (marksOf(at, end) & Mark.Disguise) !== 0
    }
    if (isDisguised) signals.note(Trait.DisguisedWord)
    at = text[end] === Char.Space ? end : end - 1
  }
}

/** The "$" of "$uspended". */
function standsForFirstLetter(at: number): boolean {
  return (
    (chars[at] === Char.Currency || chars[at] === Char.At) &&
    IS_LETTER[chars[at + 1]] === 1
  )
}

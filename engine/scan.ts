/** Walks the folded text once, and hands each link, number and word to the signals as a token. */
import { findLinks, type Link } from "./links/find-links"
import { noteLink } from "./links/link-traits"
import { isNamedInText } from "./links/named-in-text"
import { tokenEnds, type Signals } from "./matching/signals"
import { AS_DIGIT, found, readNumber } from "./numbers/read-number"
import { Fact, type Tables } from "./rule-file/layout"
import { TRIE_ROOT, TrieRow, childOf } from "./rule-file/trie"
import { Char, IS_DIGIT, IS_LETTER, IS_WORD_CHAR, STANDS_FOR } from "./text/characters"
import { Mark, chars, folded, marksOf } from "./text/fold"
import { IS_JOINER, mendWord, mended, wordAt } from "./text/mend-word"
import { Trait } from "./traits"

/** Each costs a pass over the words. A real text has one or two links of its own. */
const LINKS_COMPARED_WITH_TEXT = 3
const SHORTEST_DISGUISED_WORD = 4

export function scanText(tables: Tables, signals: Signals): void {
  const links = findLinks(tables)
  const linkTokens: number[] = []
  let at = 0
  for (let index = 0; index < links.length; index++) {
    const link = links[index]
    scanWords(tables, signals, at, link.start)
    signals.addToken(link.start, link.end, 0)
    noteLink(tables, signals, link)
    linkTokens.push(signals.lastToken)
    at = link.end
  }
  scanWords(tables, signals, at, folded.length)
  noteUnrelatedLinks(signals, links, linkTokens)
}

function noteUnrelatedLinks(signals: Signals, links: Link[], tokens: number[]): void {
  let compared = 0
  for (let index = 0; index < links.length; index++) {
    const { host, isEmail } = links[index]
    const hasOwnName =
      host.role === 0 || (host.role === Fact.SharedHost && host.start < host.nameEnd)
    if (isEmail || !hasOwnName) continue
    if (
      ++compared > LINKS_COMPARED_WITH_TEXT ||
      !isNamedInText(host, signals.lastToken)
    ) {
      return signals.noteAt(Trait.UnrelatedDomain, tokens[index])
    }
  }
}

function scanWords(tables: Tables, signals: Signals, start: number, limit: number): void {
  const { words } = tables
  const mayBeDisguised = (folded.marks & Mark.Disguise) !== 0
  let strayLetterEnd = -2

  for (let at = start; at < limit;) {
    let char = chars[at]
    if (IS_WORD_CHAR[char] === 0) {
      const standsForLetter = char === Char.Currency || char === Char.At
      if (!standsForLetter || IS_LETTER[chars[at + 1]] === 0) {
        at++
        continue
      }
    } else if (
      AS_DIGIT[char] !== 0 &&
      (char <= Char.Nine || IS_DIGIT[chars[at + 1]] === 1)
    ) {
      if (readNumber(tables, at, limit)) {
        signals.addToken(found.start, found.end, wordAt(words, at, found.end))
        signals.note(found.trait)
        at = found.end
        continue
      }
    }

    // Most words are plainly spelt, and this one walk settles them.
    let node = TRIE_ROOT
    let end = at
    for (let child; (child = childOf(words, node, char)) !== 0; char = chars[++end])
      node = child
    let list = words[node + TrieRow.Whole]
    let needsMending = list === 0
    if (IS_WORD_CHAR[char] === 1) {
      list = words[node + TrieRow.Stem]
      needsMending = list === 0
      while (IS_WORD_CHAR[chars[++end]] === 1);
    } else if (STANDS_FOR[char] !== 0) needsMending = true
    else if (IS_JOINER[char] === 1) {
      const next = chars[end + 1]
      needsMending ||=
        end === at + 1 || childOf(words, node, STANDS_FOR[next] || next) !== 0
    }

    let isDisguised = false
    if (needsMending) {
      mendWord(words, at)
      if (mended.signals !== 0 && mended.end <= limit) {
        list = mended.signals
        end = mended.end
        isDisguised = mended.isDisguised
      }
    }
    if (end === at) {
      at++
      continue
    }
    if (end > limit) end = limit

    // The letters of a spaced word that no rule holds count as one word, like the word itself.
    if (end === at + 1 && at === strayLetterEnd + 1 && list === 0) {
      tokenEnds[signals.lastToken] = end
    } else signals.addToken(at, end, list)
    if (end === at + 1) strayLetterEnd = end

    if (mayBeDisguised && list !== 0 && end - at >= SHORTEST_DISGUISED_WORD) {
      isDisguised ||= (marksOf(at, end) & Mark.Disguise) !== 0
    }
    if (isDisguised) signals.note(Trait.DisguisedWord)
    at = end
  }
}

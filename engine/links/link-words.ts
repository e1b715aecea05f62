/** Finds organisations' names and bait words inside a host or path, as in "myuspsverify". */
import { key } from "../rule-file/hashed-key"
import { Fact, LinkWord, type Tables } from "../rule-file/layout"
import { TRIE_ROOT, TrieRow, childOf } from "../rule-file/trie"
import { IS_LETTER, IS_WORD_CHAR, SKELETON } from "../text/characters"
import { chars, endOfRun } from "../text/fold"

export const SHORTEST_NEAR_NAME = 6
export const LONGEST_NEAR_NAME = 16

export const linkWords = {
  /** The `LinkWord` flags of every word found. */
  kinds: 0,
  baits: 0,
  /** One word is the whole stretch. */
  isOneWord: false,
}

let wordEnd = 0

export function findLinkWords(trie: Uint16Array, start: number, end: number): void {
  linkWords.kinds = 0
  linkWords.baits = 0
  linkWords.isOneWord = false
  let bound = start

  for (let at = start; at < end;) {
    const kind = longestWord(trie, at, end)
    const next = wordEnd
    const counts =
      kind !== 0 &&
      ((kind & LinkWord.NeedsBoundBefore) === 0 || at === bound) &&
      ((kind & LinkWord.NeedsBoundAfter) === 0 || isBound(trie, next, end))
    if (counts) {
      linkWords.kinds |= kind
      if ((kind & LinkWord.Bait) !== 0) linkWords.baits++
      linkWords.isOneWord = at === start && next === end
      at = bound = next
    } else if (IS_LETTER[chars[at++]] === 0) bound = at
  }
}

function isBound(trie: Uint16Array, at: number, end: number): boolean {
  return at === end || IS_LETTER[chars[at]] === 0 || longestWord(trie, at, end) !== 0
}

/** Reads over one hyphen at a time, for "wells-fargo". */
function longestWord(trie: Uint16Array, start: number, end: number): number {
  let kind = 0
  let node = TRIE_ROOT
  for (let at = start; at < end; at++) {
    if (at > start && IS_WORD_CHAR[chars[at]] === 0) at++
    if (at === end || (node = childOf(trie, node, SKELETON[chars[at]])) === 0) break
    if (trie[node + TrieRow.Whole] !== 0) {
      kind = trie[node + TrieRow.Whole]
      wordEnd = at + 1
    }
  }
  return kind
}

/**
 * Whether some part is a letter away from a name. The table holds each name whole and with
 * each letter left out, so leaving one out here also finds a changed, added or swapped one.
 */
export function hasNearName(tables: Tables, start: number, end: number): boolean {
  for (let part = start; part < end; part++) {
    const partEnd = endOfRun(part, IS_WORD_CHAR)
    const length = partEnd - part
    if (length >= SHORTEST_NEAR_NAME && length <= LONGEST_NEAR_NAME) {
      // Skipping the first letter's turn tries the part whole: a name keeps its first letter.
      for (let skipped = part; skipped < partEnd; skipped++) {
        key.reset()
        for (let at = partEnd - 1; at >= part; at--) {
          if (at !== skipped || at === part) key.add(SKELETON[chars[at]])
        }
        if ((key.facts(tables) & Fact.NearName) !== 0) return true
      }
    }
    part = partEnd
  }
  return false
}

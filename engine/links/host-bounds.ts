/** Where a host ends, and whether it is one at all: people leave out the space after a stop. */
import { key } from "../rule-file/hashed-key"
import { Fact, type Tables } from "../rule-file/layout"
import {
  Char,
  DIGITS,
  IS_DIGIT,
  IS_LETTER,
  IS_WORD_CHAR,
  LETTERS,
  charSet,
} from "../text/characters"
import { charBefore, chars, endOfRun, isCapital, readsAs, startOfRun } from "../text/fold"
import { wordAt } from "../text/mend-word"
import type { Host } from "./host"

export const IS_LABEL_CHAR = charSet(LETTERS + DIGITS + "-_")

/** Few words of either language are this long. */
const LONG_NAME = 11

export function endOfLabels(start: number): number {
  let end = endOfRun(start, IS_LABEL_CHAR)
  while (chars[end] === Char.Dot && IS_WORD_CHAR[chars[end + 1]] === 1) {
    end = endOfRun(end + 1, IS_LABEL_CHAR)
  }
  return end
}

export function isIpAddress(start: number, end: number): boolean {
  let at = start
  for (let part = 0; part < 4; part++) {
    const partEnd = endOfRun(at, IS_DIGIT)
    if (partEnd === at || partEnd - at > 3) return false
    if (part === 3 ? partEnd !== end : chars[partEnd] !== Char.Dot) return false
    at = partEnd + 1
  }
  return true
}

/**
 * The end of the last label that is a real ending, or 0. So "chase.com.Reply" and
 * "chase.com-Reply" end at "com". With a path, a host runs up to that path.
 */
export function endOfHost(
  tables: Tables,
  start: number,
  labelsEnd: number,
  hasPath: boolean
): number {
  let doubtfulEnd = 0
  for (let end = labelsEnd; ;) {
    const label = startOfRun(end, IS_LABEL_CHAR, start)
    if (label === start) return doubtfulEnd
    const wordEnd = readsAs(label, "xn--") ? end : endOfRun(label, IS_WORD_CHAR)
    const facts = key.setTo(chars, label, wordEnd).facts(tables)

    if ((facts & (Fact.Suffix | Fact.Wildcard)) !== 0) {
      const isSure = (facts & Fact.SureEnding) !== 0
      if (hasPath) return isSure || wordEnd === labelsEnd ? labelsEnd : 0
      if (doubtfulEnd !== 0) return isSure ? wordEnd : doubtfulEnd
      const isLikely = (facts & (Fact.RiskyEnding | Fact.UsualEnding)) !== 0
      if (isSure || (isLikely && !startsSentence(label))) return wordEnd
      doubtfulEnd = wordEnd
    } else if (doubtfulEnd !== 0) return doubtfulEnd
    end = label - 1
  }
}

/** For a host with no scheme: "envio-tasa.top" is a link, and "soup.Top shelf" is not. */
export function isMeantAsLink(tables: Tables, host: Host, hasPath: boolean): boolean {
  const { start, nameStart, nameEnd, end, ending } = host
  const isLikely = (ending & (Fact.RiskyEnding | Fact.UsualEnding)) !== 0
  if (host.role !== 0 && (hasPath || nameStart < nameEnd)) return true
  if (nameStart === nameEnd) return false
  if (hasPath || readsAs(start, "www.")) return true
  const lettersEnd = endOfRun(nameStart, IS_LETTER)
  if ((ending & Fact.SureEnding) !== 0) return true
  if (endOfRun(nameStart, IS_DIGIT) === nameEnd) return false

  const lastLabel = startOfRun(end, IS_LABEL_CHAR, start)
  const isOneWord = lettersEnd === nameEnd
  if (startsSentence(lastLabel) && (isOneWord || !isCapital(nameStart))) return false
  if (!isOneWord) return isLikely || host.isListed

  const isRuleWord = wordAt(tables.words, nameStart, nameEnd) !== 0
  if (host.isListed && !isRuleWord) return true
  if (!isLikely) return false
  const endsLine = chars[end] <= Char.LineBreak
  if (isRuleWord) return endsLine && followsCue(tables, start)
  return endsLine || nameEnd - nameStart >= LONG_NAME || followsCue(tables, start)
}

function startsSentence(at: number): boolean {
  return isCapital(at) && !isCapital(at + 1)
}

/** After a colon, or a word such as "visit". */
function followsCue(tables: Tables, start: number): boolean {
  const end = charBefore(start) <= Char.Space && start > 0 ? start - 1 : start
  if (charBefore(end) === Char.Colon) return true
  const facts = key.setTo(chars, startOfRun(end, IS_LETTER, 0), end).facts(tables)
  return (facts & Fact.LinkCue) !== 0
}

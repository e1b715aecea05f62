/** A real firm signs its text with the name that its domain has. A throwaway domain has none. */
import { endOfToken, startOfToken } from "../matching/signals"
import { chars, isCapital } from "../text/fold"
import type { Host } from "./host"

const SHORTEST_WORD = 3
const LETTERS_COMPARED = 5
const LONGEST_ABBREVIATION = 7

export function isNamedInText(host: Host, lastToken: number): boolean {
  for (let token = 1; token <= lastToken; token++) {
    const start = startOfToken(token)
    if (!isCapital(start)) continue
    const end = endOfToken(token)
    const isTheLink = start <= host.nameStart && host.nameStart < end
    if (end - start < SHORTEST_WORD || isTheLink) continue
    if (holdsWord(host, start, end)) return true
    const nextEnd = endOfToken(Math.min(token + 1, lastToken))
    const holdsLink = start < host.nameStart && host.nameStart < nextEnd
    if (abbreviates(host, start, holdsLink ? end : nextEnd)) return true
  }
  return false
}

/** "Maple" in mapledental.com. */
function holdsWord({ nameStart, nameEnd }: Host, start: number, end: number): boolean {
  const length = Math.min(end - start, LETTERS_COMPARED)
  // So short a word turns up inside names by chance.
  const last = length === SHORTEST_WORD ? nameStart : nameEnd - length
  for (let at = nameStart; at <= last; at++) {
    let same = 0
    while (same < length && chars[at + same] === chars[start + same]) same++
    if (same === length) return true
  }
  return false
}

/** "Maple Dental" as mpldnt.co: the same first letter, and the rest in order. */
function abbreviates({ nameStart, nameEnd }: Host, start: number, end: number): boolean {
  const length = nameEnd - nameStart
  if (length < SHORTEST_WORD || length > LONGEST_ABBREVIATION) return false
  if (chars[start] !== chars[nameStart]) return false
  let next = nameStart + 1
  for (let at = start + 1; at < end && next < nameEnd; at++) {
    if (chars[at] === chars[next]) next++
  }
  return next === nameEnd
}

/**
 * Finds links and email addresses by going from one dot or colon to the next, and reading
 * outwards from it. No character is read more than a few times.
 */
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
import { charBefore, chars, endOfRun, folded, readsAs, startOfRun } from "../text/fold"
import { readHost, type Host } from "./host"
import {
  IS_LABEL_CHAR,
  endOfHost,
  endOfLabels,
  isIpAddress,
  isMeantAsLink,
} from "./host-bounds"

export interface Link {
  start: number
  end: number
  host: Host
  /** Equals `end` when there is no path. */
  pathStart: number
  isEmail: boolean
  isPlainHttp: boolean
  isIpAddress: boolean
  hasUserInfo: boolean
}

const IS_MAILBOX_CHAR = charSet(LETTERS + DIGITS + "-_.+")
const IS_USER_INFO_CHAR = charSet(LETTERS + DIGITS + "-_.+:%~=&!$@")
const IS_PATH_CHAR = charSet(LETTERS + DIGITS + "-_.+:%~=&!$@/\\?#;*")
const STARTS_PATH = charSet("/\\?#")
const IS_SLASH = charSet("/\\")
const IS_CLOSING = charSet(".:;!?*")
/** In the path of a search site, each is followed by the host that the link really opens. */
const ENCODED_SLASHES = "%2f%2f"
const AMP_PROXY = "/amp/s/"

export function findLinks(tables: Tables): Link[] {
  const links: Link[] = []
  const { anchors } = folded
  let taken = 0
  let read = 0

  for (let index = 0; index < anchors.length; index++) {
    const at = anchors[index]
    const char = chars[at]
    if (at < taken) continue

    let link: Link | undefined
    if (char === Char.Colon) {
      if (chars[at + 1] !== Char.Slash) continue
      link = linkWithScheme(tables, at, taken)
    } else if (char === Char.Dot && at >= read) {
      if (IS_WORD_CHAR[chars[at + 1]] === 0 || IS_LABEL_CHAR[charBefore(at)] === 0)
        continue
      read = endOfLabels(at + 1)
      link = bareLink(tables, at, read, taken)
    }
    if (link !== undefined) {
      links.push(link)
      read = taken = link.end
    }
  }
  return links
}

function linkWithScheme(tables: Tables, colon: number, taken: number): Link | undefined {
  const isSecure = readsAs(colon - 5, "https")
  const isPlainHttp = readsAs(colon - 4, "http")
  const start = isSecure
    ? colon - 5
    : isPlainHttp
      ? colon - 4
      : startOfRun(colon, IS_LETTER, taken)
  const authority = endOfRun(colon + 1, IS_SLASH)
  if (!isSecure && !isPlainHttp && (start === colon || authority < colon + 3)) return

  let hostStart = endOfRun(authority, IS_USER_INFO_CHAR)
  while (hostStart > authority && chars[hostStart - 1] !== Char.At) hostStart--
  if (IS_WORD_CHAR[chars[hostStart]] === 0) hostStart = authority
  if (IS_WORD_CHAR[chars[hostStart]] === 0) return

  const labelsEnd = endOfLabels(hostStart)
  const hostEnd = endOfHost(tables, hostStart, labelsEnd, hasPath(labelsEnd)) || labelsEnd
  const link = describe(tables, Math.max(start, taken), hostStart, hostEnd)
  link.isPlainHttp = isPlainHttp
  link.hasUserInfo = hostStart > authority
  return link
}

function bareLink(
  tables: Tables,
  dot: number,
  labelsEnd: number,
  taken: number
): Link | undefined {
  // The part before an "@" is read with the host that follows it.
  if (chars[labelsEnd] === Char.At && IS_WORD_CHAR[chars[labelsEnd + 1]] === 1) return
  let start = startOfRun(dot, IS_LABEL_CHAR, taken)
  while (start < dot && IS_WORD_CHAR[chars[start]] === 0) start++
  if (start === dot) return

  const withPath = hasPath(labelsEnd)
  if (isIpAddress(start, labelsEnd)) {
    return withPath ? describe(tables, start, start, labelsEnd) : undefined
  }
  const hostEnd = endOfHost(tables, start, labelsEnd, withPath)
  if (hostEnd === 0) return

  const link = describe(tables, start, start, hostEnd)
  if (charBefore(start) === Char.At) {
    const mailbox = startOfRun(start - 1, IS_MAILBOX_CHAR, taken)
    if (mailbox < start - 1) {
      link.start = mailbox
      link.hasUserInfo = endsAsHost(tables, mailbox, start - 1)
      link.isEmail = !link.hasUserInfo && !withPath
      return link
    }
  }
  return isMeantAsLink(tables, link.host, link.pathStart < link.end) ? link : undefined
}

/** Tells "bank.com@other.top" from "ana.ruiz@other.top". */
function endsAsHost(tables: Tables, start: number, end: number): boolean {
  const host = readHost(tables, start, end)
  return host.nameStart < host.nameEnd && (host.ending & Fact.SureEnding) !== 0
}

function endOfPort(hostEnd: number): number {
  const hasPort = chars[hostEnd] === Char.Colon && IS_DIGIT[chars[hostEnd + 1]] === 1
  return hasPort ? endOfRun(hostEnd + 1, IS_DIGIT) : hostEnd
}

function startOfPath(hostEnd: number): number {
  const isRooted = chars[hostEnd] === Char.Dot && chars[hostEnd + 1] === Char.Slash
  return isRooted ? hostEnd + 1 : endOfPort(hostEnd)
}

function hasPath(hostEnd: number): boolean {
  return chars[startOfPath(hostEnd)] === Char.Slash
}

function describe(
  tables: Tables,
  start: number,
  hostStart: number,
  hostEnd: number
): Link {
  const pathStart = startOfPath(hostEnd)
  return {
    start,
    end: STARTS_PATH[chars[pathStart]] === 1 ? endOfPath(pathStart) : pathStart,
    host: readHost(tables, hostStart, hostEnd),
    pathStart,
    isEmail: false,
    isPlainHttp: false,
    isIpAddress: isIpAddress(hostStart, hostEnd),
    hasUserInfo: false,
  }
}

/** A path stops short of closing punctuation, and of another link that it forwards to. */
function endOfPath(start: number): number {
  let end = start
  while (IS_PATH_CHAR[chars[end]] === 1) {
    if (chars[end] === Char.Colon && readsAs(end, "://")) {
      end = startOfRun(end, IS_LETTER, start)
      break
    }
    if (chars[end] === Char.Percent && readsAs(end, ENCODED_SLASHES)) {
      return end + ENCODED_SLASHES.length
    }
    if (chars[end] === Char.Slash && readsAs(end, AMP_PROXY))
      return end + AMP_PROXY.length
    end++
  }
  return startOfRun(end, IS_CLOSING, start)
}

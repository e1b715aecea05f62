/** Hands each link of the folded text to the signals as a token, and the words between them. */
import { findLinks, type Link } from "./links/find-links"
import { noteLink } from "./links/link-traits"
import { isNamedInText } from "./links/named-in-text"
import type { Signals } from "./matching/signals"
import { Fact, type Tables } from "./rule-file/layout"
import { scanWords } from "./scan-words"
import { folded } from "./text/fold"
import { Trait } from "./traits"

/** Each costs a pass over the words. A real text has one or two links of its own. */
const LINKS_COMPARED_WITH_TEXT = 3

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
      return signals.note(Trait.UnrelatedDomain, tokens[index])
    }
  }
}

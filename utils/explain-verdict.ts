import type { Cause, Span, Verdict } from "../engine/types"

export interface Explanation {
  /** There is no "safe": a text that shows no sign may still be a scam. */
  outcome: "scam" | "signs" | "none"
  /** Each cause once, heaviest first, with a few of the words behind it. */
  findings: { cause: Cause; quotes: string[] }[]
  /** The text, cut where the marks start and end. */
  pieces: { text: string; marked: boolean }[]
}

/** From the most telling to the least. One link often draws several of them. */
const LINK_CAUSES: Cause[] = [
  "listedDomain",
  "imitatedName",
  "foreignLink",
  "hiddenLink",
  "oddLink",
  "unknownLink",
]

const MAX_QUOTES = 3
const MAX_QUOTE_LENGTH = 80
/** Two full SMS. A longer stretch loses its middle, so that the advice stays in reach. */
const MAX_PIECE_LENGTH = 320

function shorten(text: string, maxLength: number) {
  const characters = [...text]
  if (characters.length <= maxLength) return text
  const half = maxLength / 2
  return [...characters.slice(0, half), " […] ", ...characters.slice(-half)].join("")
}

/** In order, with spans joined where they overlap or have only spaces between them. */
function merge(text: string, spans: Span[]): Span[] {
  const merged: Span[] = []
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = merged.at(-1)
    if (last && !text.slice(last.end, start).trim()) last.end = Math.max(last.end, end)
    else merged.push({ start, end })
  }
  return merged
}

function quotes(text: string, spans: Span[]) {
  const all = merge(text, spans).map(({ start, end }) =>
    shorten(text.slice(start, end).replace(/\s+/g, " "), MAX_QUOTE_LENGTH)
  )
  return [...new Set(all)].slice(0, MAX_QUOTES)
}

function pieces(text: string, spans: Span[]) {
  const cuts = [0, ...merge(text, spans).flatMap(({ start, end }) => [start, end])]
  return cuts
    .map((cut, index) => ({
      text: shorten(text.slice(cut, cuts[index + 1]), MAX_PIECE_LENGTH),
      marked: index % 2 === 1,
    }))
    .filter((piece) => piece.text)
}

/** One line about links, and "common words" only when there is little else to say. */
function worthSaying(causes: Cause[]) {
  const linkCause = LINK_CAUSES.find((cause) => causes.includes(cause))
  const distinct = causes.filter(
    (cause) => cause === linkCause || !LINK_CAUSES.includes(cause)
  )
  return distinct.filter((cause) => cause !== "wording" || distinct.length <= 2)
}

export function explainVerdict(text: string, { action, reasons }: Verdict): Explanation {
  const causes = worthSaying([...new Set(reasons.map(({ cause }) => cause))])
  // The one line about links quotes for all of them, or it might show a name and no link.
  const spansOf = (cause: Cause) => {
    const quoted = LINK_CAUSES.includes(cause) ? LINK_CAUSES : [cause]
    return reasons.flatMap((reason) =>
      quoted.includes(reason.cause) ? reason.spans : []
    )
  }
  const allowedOutcome = reasons.length > 0 ? "signs" : "none"
  return {
    outcome: action === "junk" ? "scam" : allowedOutcome,
    findings: causes.map((cause) => ({ cause, quotes: quotes(text, spansOf(cause)) })),
    pieces: pieces(
      text,
      reasons.flatMap(({ spans }) => spans)
    ),
  }
}

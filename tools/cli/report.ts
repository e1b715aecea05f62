import { MAX_TEXT_LENGTH, type Reason, type Verdict } from "../../engine"
import type { BadLine } from "./lines"

export interface Totals {
  junk: number
  allow: number
  bad: number
}

/** Words what goes to standard output. Each result is empty or ends in a line break. */
export interface Report {
  /** `lineNumber` is missing for a text that was given as an argument. */
  verdict(verdict: Verdict, text: string, lineNumber?: number): string
  badLine(line: BadLine): string
  totals(totals: Totals): string
}

/** The words that made a rule match, as they were written. */
export function wordsOf(reason: Reason, text: string): string[] {
  return reason.spans.map(({ start, end }) => text.slice(start, end))
}

export function wasCutShort(text: string): boolean {
  return text.length > MAX_TEXT_LENGTH
}

/** Groups digits without Intl, which takes longer to start than the rest of a run. */
export function grouped(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ",")
}

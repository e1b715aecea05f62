const EXAMPLES_KEPT = 3
const EXAMPLE_LENGTH = 100

/** A list's lines are strangers' text, and must not drive the terminal. */
export const printable = (text: string) =>
  text.slice(0, EXAMPLE_LENGTH).replace(/\p{C}/gu, "?")

/** What was left out of a list, by reason. */
export class Skipped {
  readonly reasons = new Map<string, { count: number; examples: string[] }>()

  add(reason: string, example: string) {
    const tally = this.reasons.get(reason) ?? { count: 0, examples: [] }
    this.reasons.set(reason, tally)
    if (tally.count++ < EXAMPLES_KEPT) tally.examples.push(example)
  }
}

export interface ScreenedList {
  taken: string[]
  skipped: Skipped
}

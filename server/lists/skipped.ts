const EXAMPLES_KEPT = 3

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

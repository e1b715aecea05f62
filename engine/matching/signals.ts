/**
 * Phrases are matched as the words go by. Each word raises its signals (the word, the lists
 * that hold it), and a join raises a further one when its left side ended close enough:
 *
 *   @account ..3 @locked     "your card has been blocked"
 *   "card" raises @account at 2; "blocked" raises @locked at 5, whose join finds 2 in reach.
 *
 * Positions run on from text to text, so nothing has to be cleared between texts.
 */
import {
  ConditionRow,
  JoinRow,
  NOT_AFTER,
  SignalRow,
  type Tables,
} from "../rule-file/layout"
import { FOLDED_CAPACITY } from "../text/fold"
import { Trait } from "../traits"

/** A signal's latest two hits: the one before serves when the latest overlaps a join's right. */
const enum Hit {
  Last,
  First,
  Earlier,
  Size = 4,
}

const LAST_SAFE_POSITION = 2 ** 30

/** The stretch of the folded text that each token covers. Token 0 is the empty start. */
export const tokenStarts = new Int32Array(FOLDED_CAPACITY)
export const tokenEnds = new Int32Array(FOLDED_CAPACITY)

export class Signals {
  /** One bit for each condition whose first term has been raised. */
  readonly waiting: Int32Array
  private readonly hits: Int32Array
  private readonly lists: Uint16Array
  private readonly traits: Uint16Array
  private readonly rows: Uint16Array
  private readonly joins: Uint16Array
  private base = 0
  private position = 0

  constructor(tables: Tables) {
    this.lists = tables.lists
    this.traits = tables.traits
    this.rows = tables.signals
    this.joins = tables.joins
    this.hits = new Int32Array((tables.signals.length >> 1) * Hit.Size)
    this.waiting = new Int32Array(
      ((tables.conditions.length / ConditionRow.Size) >> 5) + 1
    )
  }

  startText(): void {
    if (this.position > LAST_SAFE_POSITION) {
      this.hits.fill(0)
      this.position = 0
    }
    this.base = this.position += NOT_AFTER
    this.note(Trait.Start)
  }

  get lastToken(): number {
    return this.position - this.base
  }

  addToken(start: number, end: number, list: number): void {
    const position = ++this.position
    tokenStarts[position - this.base] = start
    tokenEnds[position - this.base] = end
    if (list !== 0) this.raise(list, position, position)
  }

  /** Gives the latest token a trait. */
  note(trait: Trait): void {
    this.raise(this.traits[trait], this.position, this.position)
  }

  noteAt(trait: Trait, token: number): void {
    this.raise(this.traits[trait], this.base + token, this.base + token)
  }

  /** Raises a list over the same words as a signal that is already raised. */
  raiseWith(list: number, signal: number): void {
    const hit = signal * Hit.Size
    this.raise(list, this.hits[hit + Hit.First], this.hits[hit + Hit.Last])
  }

  has(signal: number): boolean {
    return this.hits[signal * Hit.Size] >= this.base
  }

  firstTokenOf(signal: number): number {
    return this.hits[signal * Hit.Size + Hit.First] - this.base
  }

  lastTokenOf(signal: number): number {
    return this.hits[signal * Hit.Size + Hit.Last] - this.base
  }

  private raise(list: number, first: number, last: number): void {
    const { lists, hits, rows, joins } = this
    for (let signal = lists[list]; signal > 0; signal = lists[++list]) {
      const hit = signal * Hit.Size
      const previous = hits[hit]
      if (previous !== last) {
        hits[hit + Hit.Earlier + Hit.Last] = previous
        hits[hit + Hit.Earlier + Hit.First] = hits[hit + Hit.First]
      } else if (hits[hit + Hit.First] <= first) continue
      hits[hit] = last
      hits[hit + Hit.First] = first

      const row = signal * SignalRow.Size
      let entry = rows[row + SignalRow.Conditions]
      if (entry > 0 && previous < this.base) {
        for (let condition = lists[entry]; condition > 0; condition = lists[++entry]) {
          this.waiting[(condition - 1) >> 5] |= 1 << (condition - 1)
        }
      }

      let join = rows[row + SignalRow.Joins]
      for (let left = joins[join]; left > 0; left = joins[(join += JoinRow.Size)]) {
        let leftHit = left * Hit.Size
        let distance = first - hits[leftHit]
        if (distance <= 0) distance = first - hits[(leftHit += Hit.Earlier)]
        const reach = joins[join + JoinRow.Reach]
        if (reach < NOT_AFTER) {
          if (distance <= reach && distance > 0) {
            this.raise(joins[join + JoinRow.Raises], hits[leftHit + Hit.First], last)
          }
        } else if (distance > reach - NOT_AFTER || distance <= 0) {
          this.raise(joins[join + JoinRow.Raises], first, last)
        }
      }
    }
  }
}

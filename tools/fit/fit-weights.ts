/**
 * Logistic regression with the threshold held at 1.0 and each weight held within its bounds,
 * by projected Adam from a fixed start, so that the same examples give the same weights.
 */
import type { Example } from "./examples"

export interface Weight {
  min: number
  max: number
  /** Where it stays if the examples say nothing. */
  prior: number
  /** What it costs to move one whole point up. Keeps most proposed phrases at zero. */
  price: number
}

/** How sharply the chance of junk rises around a score of 1.0. */
const STEEPNESS = 3
const PULL_TO_PRIOR = 10
const STEPS = 400
const FIRST_STEP_SIZE = 0.03
/** A lighter rule would only clutter the reasons. */
const LIGHTEST = 0.03

function scoreOf({ matches }: Example, weights: ArrayLike<number>): number {
  let score = 0
  for (const rule of matches) score += weights[rule]
  return score
}

export function fitWeights(examples: Example[], bounds: Weight[]): number[] {
  const clamp = (weight: number, { min, max }: Weight): number =>
    Math.min(max, Math.max(min, weight))
  const matched = examples.filter(({ matches }) => matches.length > 0)
  const weights = Float64Array.from(bounds, (bound) => clamp(bound.prior, bound))
  const momentum = new Float64Array(bounds.length)
  const variance = new Float64Array(bounds.length)

  for (let step = 1; step <= STEPS; step++) {
    const slopes = Float64Array.from(
      bounds,
      ({ prior, price }, rule) => PULL_TO_PRIOR * (weights[rule] - prior) + price
    )
    for (const example of matched) {
      const slope = lossSlope(example, scoreOf(example, weights))
      for (const rule of example.matches) slopes[rule] += slope
    }
    const stepSize = FIRST_STEP_SIZE * (1 - (step - 1) / STEPS)
    slopes.forEach((slope, rule) => {
      momentum[rule] = 0.9 * momentum[rule] + 0.1 * slope
      variance[rule] = 0.99 * variance[rule] + 0.01 * slope * slope
      const scale = Math.sqrt(variance[rule] / (1 - 0.99 ** step)) + 1e-6
      weights[rule] = clamp(
        weights[rule] - (stepSize * momentum[rule]) / scale,
        bounds[rule]
      )
    })
  }
  return bounds.map((bound, rule) =>
    clamp(weights[rule] < LIGHTEST ? 0 : Math.round(weights[rule] * 100) / 100, bound)
  )
}

/** Doubt caps the loss, so that a wrongly labelled row cannot drag the weights after it. */
function lossSlope({ row, cost, doubt }: Example, score: number): number {
  const sign = row.label === "scam" ? 1 : -1
  const right = 1 / (1 + Math.exp(-sign * STEEPNESS * (score - 1)))
  const believed = ((1 - doubt) * right) / (doubt + (1 - doubt) * right)
  return -sign * cost * STEEPNESS * (1 - right) * believed
}

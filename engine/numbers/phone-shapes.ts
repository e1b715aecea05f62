/** Which groups of digits are written the way a phone number is. */
import { Char } from "../text/characters"

export const MOST_DIGITS = 15

export const enum Shape {
  None,
  /** Could as well be an order or account number; the rules look for a word such as "call". */
  Possible,
  /** Seven digits, unless more groups follow. */
  Local,
  Sure,
}

export interface DigitGroups {
  digits: number[]
  count: number
  groups: number
  /** The groups' sizes as decimal digits: 334 for "800 555 0142". A size over 9 counts as 0. */
  sizes: number
  hasPlus: boolean
  /** The character after the first group. */
  separator: number
}

const TWO = Char.Zero + 2
const SIX = Char.Zero + 6
const EIGHT = Char.Zero + 8

export function shapeOf(number: DigitGroups): Shape {
  const { digits, count, groups, sizes } = number
  if (count < 7) return Shape.None
  if (number.hasPlus) return internationalShape(number, 0)
  if (digits[0] === Char.Zero && digits[1] === Char.Zero) {
    return internationalShape(number, 2)
  }
  if (count > 13) return Shape.None

  const isSpacedOut = groups === count
  if (sizes === 334 || sizes === 1334 || sizes === 434 || sizes === 244) return Shape.Sure
  if (count === (digits[0] === Char.One ? 11 : 10)) {
    const isNational =
      digits[0] !== Char.Zero && (isSpacedOut || isTollFree(digits, count - 10))
    if (isNational) return Shape.Sure
  }
  if (digits[0] === Char.Zero && count === 11) {
    const isGrouped = sizes === 56 || sizes === 344 || sizes === 533 || sizes === 47
    if (isGrouped || isSpacedOut || (groups === 1 && digits[1] > SIX)) return Shape.Sure
  }
  if (count === 9 && digits[0] >= SIX && number.separator !== Char.Dot) {
    if (sizes === 333 || sizes === 3222 || sizes === 2322) return Shape.Sure
  }
  // "500-1000" is a range.
  if (sizes === 34 && digits[0] >= TWO && number.separator === Char.Hyphen) {
    return digits[5] === Char.Zero && digits[6] === Char.Zero
      ? Shape.Possible
      : Shape.Local
  }
  return isDateOrAmount(number) ? Shape.None : Shape.Possible
}

function internationalShape(
  { digits, count, hasPlus }: DigitGroups,
  start: number
): Shape {
  const length = count - start
  const code = (digits[start] - Char.Zero) * 10 + digits[start + 1] - Char.Zero
  if (code < 10 || length < 9) return Shape.None
  if (code < 20 || code === 34) return length === 11 ? Shape.Sure : Shape.Possible
  if (code === 44) {
    // "+44 (0)20…" keeps the national zero.
    return length === (digits[start + 2] === Char.Zero ? 13 : 12)
      ? Shape.Sure
      : Shape.Possible
  }
  return hasPlus ? (length >= 12 ? Shape.Sure : Shape.Local) : Shape.Possible
}

/** North American 800, 833, 844, 855, 866, 877 and 888. */
export function isTollFree(digits: number[], area: number): boolean {
  const second = digits[area + 1]
  if (digits[area] !== EIGHT || second !== digits[area + 2]) return false
  return second === Char.Zero || (second > TWO && second <= EIGHT)
}

function isDateOrAmount({ sizes, groups, separator }: DigitGroups): boolean {
  if (groups > 1 && separator === Char.Dot && sizes % 10 <= 3) return true
  let firstThree = sizes
  while (firstThree > 999) firstThree = Math.floor(firstThree / 10)
  return (
    firstThree === 422 || firstThree === 224 || firstThree === 124 || firstThree === 214
  )
}

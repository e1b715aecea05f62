/** Most tables hold 16-bit numbers, to keep what a text touches small. */
export function sixteenBits(table: string, values: number[]): Uint16Array {
  if (values.some((value) => value > 0xffff)) {
    throw new RangeError(
      `The rules have outgrown the "${table}" table of this rule format`
    )
  }
  return Uint16Array.from(values)
}

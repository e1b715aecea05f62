import fc from "fast-check"
import {
  isPlanInForce,
  manifestSchema,
  normalizeShareCode,
  SHARE_CODE_ALPHABET,
  shareCodeSchema,
} from "."

it("reads a code back however it is spaced, dashed or cased", () => {
  const keystroke = fc.record({
    character: fc.constantFrom(...SHARE_CODE_ALPHABET),
    isLowerCase: fc.boolean(),
    gap: fc.constantFrom("", " ", "-", "\u2013", "\u00a0", "\u200b", "\n"),
  })
  fc.assert(
    fc.property(fc.array(keystroke, { minLength: 8, maxLength: 8 }), (keys) => {
      const typed = keys.map(
        ({ character, isLowerCase, gap }) =>
          gap + (isLowerCase ? character.toLowerCase() : character)
      )
      expect(shareCodeSchema.parse(normalizeShareCode(typed.join("")))).toBe(
        keys.map(({ character }) => character).join("")
      )
    })
  )
})

it("has no character in a code that is misread as another", () => {
  expect(SHARE_CODE_ALPHABET).toMatch(/^[A-Z2-9]+$/)
  expect(SHARE_CODE_ALPHABET).not.toMatch(/[ILO]/)
})

it("ends the grace period after 72 hours, also across a clock change", () => {
  const expiresAt = "2027-03-13T12:00:00-05:00"
  expect(isPlanInForce(expiresAt, new Date("2027-03-16T12:59:59-04:00"))).toBe(true)
  expect(isPlanInForce(expiresAt, new Date("2027-03-16T13:00:00-04:00"))).toBe(false)
})

it("lets a manifest point only at the server's own files", () => {
  const accepts = (url: string) => manifestSchema.shape.url.safeParse(url).success
  expect(accepts("/rules/2027010601")).toBe(true)
  expect(accepts("https://elsewhere.example/rules/1")).toBe(false)
  expect(accepts("//elsewhere.example/rules/1")).toBe(false)
})

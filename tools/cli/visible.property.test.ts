import fc from "fast-check"
import { jsonString, visible } from "./visible"

it("leaves no control character, and keeps JSON's meaning", () => {
  const unit = fc.oneof(
    fc.string({ unit: "binary", maxLength: 1 }),
    fc.constantFrom(
      "\x1b",
      "\x7f",
      "\x9b",
      "\u202e",
      "\u2028",
      "\u{e0041}",
      "\\",
      '"',
      "\xad",
      "ñ"
    )
  )
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(visible(text)).not.toMatch(/[\p{Cc}\p{Cf}\u2028\u2029]/u)
      expect(jsonString(text)).toBe(visible(JSON.stringify(text)))
      expect(JSON.parse(jsonString(text))).toBe(text)
    })
  )
})

it("leaves accents and emoji as they are", () => {
  expect(visible("Envío retenido 📦")).toBe("Envío retenido 📦")
})

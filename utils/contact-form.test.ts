import { reviewContact } from "./contact-form"

const SAVED = [{ id: "1", name: "My son", phone: "+12125550123" }]
const review = (name, phone) => reviewContact({ name, phone }, SAVED, "US")

it("tidies the name and the number", () => {
  expect(review("  Mi  nin\u0303a\n", "415 555 0199")).toEqual({
    valid: true,
    fields: { name: "Mi niña", phone: "+14155550199" },
  })
})

it("reports both fields at once", () => {
  expect(review(" ", "").problems).toEqual({ name: "nameMissing", phone: "phoneMissing" })
})

it("counts a name in characters", () => {
  expect(review("🌷".repeat(40), "415 555 0199").valid).toBe(true)
  expect(review("a".repeat(41), "415 555 0199").problems).toEqual({ name: "nameTooLong" })
})

it("says who already has a number, however it is typed", () => {
  expect(review("Again", "1 (212) 555-0123").problems).toEqual({
    phone: "phoneDuplicate",
    duplicateOf: "My son",
  })
})

import en from "../locales/en/translation.json"
import es from "../locales/es/translation.json"
import { VERDICT_WORDING } from "../test-utils/verdict-wording"
import { GUIDE_STEPS } from "./guide-steps"

const texts = (value) =>
  typeof value === "string" ? [value] : Object.values(value).flatMap(texts)

it("shows every written step once, in the order Do, Don't, Verify, Who to call", () => {
  expect(GUIDE_STEPS.map(({ id }) => id).sort()).toEqual(
    Object.keys(en.guide.steps).sort()
  )
  expect(GUIDE_STEPS.map(({ order }) => order)).toEqual(
    GUIDE_STEPS.map((_, at) => at + 1)
  )
  expect([...new Set(GUIDE_STEPS.map(({ section }) => section))]).toEqual([
    "do",
    "dont",
    "verify",
    "call",
  ])
})

describe.each([
  ["en", en, "It is probably a scam"],
  ["es", es, "Seguramente es una estafa"],
])("the guide in %s", (language, words, verdict) => {
  it("gives each step a headline and one paragraph", () => {
    for (const step of GUIDE_STEPS) expect(step[`text_${language}`]).toMatch(/^.+\n.+$/)
  })

  it("holds no verdict wording, but for one agency's name", () => {
    const all = texts([words.guide, words.home.guideHint, verdict])
    expect(all.filter((text) => VERDICT_WORDING[language].test(text))).toEqual([
      "Report Fraud",
      verdict,
    ])
  })
})

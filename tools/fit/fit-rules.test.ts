import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { compileRules, readRuleSources } from "../../compiler"
import { openFilter } from "../../engine"
import { fitRules } from "./fit-rules"
import { writeRules } from "./write-rules"

const RULES = `
list suspect-way
  <unknown-link>
rule number 0.6 fixed callback
  all <phone>
rule prize 0.9 prize # A note that must stay
  all prize
rule hello 0.9 wording
  all hello
rule floor 0.9 min=0.3 wording
  all hello, <phone>
rule link 0.9 unknownLink
  all @suspect-way
`

function rowsOf(label, text) {
  return Array.from({ length: 40 }, (_, index) => ({
    text: `${text} ${index}`,
    label,
    lang: "en",
    source: "model-written",
  }))
}

const rows = [
  ...rowsOf("scam", "Hello, prize! 800-555-0142 for"),
  ...rowsOf("scam", "Zorbly at maple.com for"),
  ...rowsOf("legit", "Hello! 800-555-0142 for"),
  ...rowsOf("legit", "Photos at maple.com for"),
]

let directory
beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), "fit-"))
  cpSync(join(__dirname, "../../rules"), directory, {
    recursive: true,
    filter: (path) => !path.endsWith(".rules"),
  })
  writeFileSync(join(directory, "test.rules"), RULES)
})
afterEach(() => rmSync(directory, { recursive: true }))

function fitAndWrite() {
  const sources = readRuleSources(directory)
  writeRules(directory, sources, fitRules(sources, rows, []))
  return readRuleSources(directory)
}

test("weights tell the texts apart, within their bounds, and are written in place", () => {
  const sources = fitAndWrite()
  const weights = Object.fromEntries(sources.rules.map(({ id, weight }) => [id, weight]))
  const filter = openFilter(compileRules(sources))

  expect(weights).toMatchObject({
    number: 0.6,
    hello: 0,
    floor: 0.3,
    "phrase.zorbly": 0.2,
  })
  expect(weights).not.toHaveProperty(["phrase.hello"])
  expect(filter.judge("Hello, prize! 800-555-0142").action).toBe("junk")
  expect(filter.judge("Hello! 800-555-0142").action).toBe("allow")
  expect(readFileSync(join(directory, "test.rules"), "utf8")).toContain(
    `rule prize ${weights.prize} prize # A note that must stay`
  )
})

test("a change raises the version, and fitting again changes nothing", () => {
  const { version } = readRuleSources(directory)
  const first = fitAndWrite()

  expect(first.version).toBeGreaterThan(version)
  expect(fitAndWrite()).toEqual(first)
})

import fc from "fast-check"
import { Readable } from "node:stream"
import { MAX_LINE_BYTES, readLines } from "./lines"

async function linesOf(chunks) {
  const lines = []
  for await (const batch of readLines(Readable.from(chunks))) lines.push(...batch)
  return lines
}

function cut(bytes, size) {
  return Array.from({ length: Math.ceil(bytes.length / size) }, (_, index) =>
    bytes.subarray(index * size, (index + 1) * size)
  )
}

it("finds the same numbered lines wherever the chunks end", async () => {
  const unit = fc.constantFrom("a", "ñ", "📦", "\ufffd", " ", "\n", "\r", "\r\n")
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit, maxLength: 40 }),
      fc.integer({ min: 1, max: 12 }),
      async (text, size) => {
        const expected = text
          .split(/\r\n|\r|\n/)
          .map((line, index) => ({ number: index + 1, content: line.trim() }))
          .filter(({ content }) => content)
        expect(await linesOf(cut(Buffer.from(text), size))).toEqual(expected)
      }
    ),
    { numRuns: 500 }
  )
})

it("reports a line past the limit, and reads on", async () => {
  const bytes = Buffer.from(`${"a".repeat(MAX_LINE_BYTES + 1)}\nnext`)
  expect(await linesOf(cut(bytes, 65_536))).toEqual([
    { number: 1, problem: "longer than 32 MB" },
    { number: 2, content: "next" },
  ])
})

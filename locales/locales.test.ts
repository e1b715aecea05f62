import { readdirSync } from "node:fs"
import { join } from "node:path"

function entries(value, path = "") {
  if (typeof value === "string") return [[path, value]]
  return Object.entries(value).flatMap(([key, child]) => entries(child, `${path}/${key}`))
}

const read = (language, file) => entries(require(join(__dirname, language, file)))
const shape = (language, file) =>
  Object.fromEntries(
    read(language, file).map(([key, text]) => [key, text.match(/{{.+?}}/g)?.sort()])
  )

describe.each(readdirSync(join(__dirname, "en")))("%s", (file) => {
  it("has the same keys and placeholders in both languages", () => {
    expect(shape("es", file)).toStrictEqual(shape("en", file))
  })

  it("has no empty text", () => {
    const texts = [...read("en", file), ...read("es", file)]
    expect(texts.filter(([, text]) => !text.trim())).toEqual([])
  })

  it("addresses the reader as usted", () => {
    const familiar = /(?<!\p{L})(tú|tus?|te|ti|contigo|puedes|tienes|quieres)(?!\p{L})/iu
    expect(read("es", file).filter(([, text]) => familiar.test(text))).toEqual([])
  })
})

import path from "node:path"
import { newFamily } from "../test-utils/phone"
import { scratchFile } from "../test-utils/scratch"
import { startTestApi } from "../test-utils/test-api"
import { readAlertFile } from "./alert-file"
import { saveAlert } from "./alerts"

const example = readAlertFile(path.join(__dirname, "../examples/alert.json"))

async function startWithPlan() {
  const server = await startTestApi()
  const { holder } = await newFamily(server.url)
  return {
    ...server,
    add: (changes = {}) => saveAlert(server.db, { ...example, ...changes }, server.now()),
    list: async (since = "") => (await holder.get(`/alerts?since=${since}`)).body,
  }
}

describe("GET /alerts", () => {
  it("starts empty, and then gives whole records, newest week first", async () => {
    const { add, list, now } = await startWithPlan()
    expect(await list()).toEqual([])

    await add({ id: "new", weekOf: "2030-02-25" })
    await add({ id: "old", weekOf: "2030-02-18" })
    const alerts = await list()
    expect(alerts).toMatchObject([{ id: "new" }, { id: "old" }])
    expect(alerts[0]).toEqual({
      ...example,
      id: "new",
      weekOf: "2030-02-25",
      publishedAt: now().toISOString(),
    })
    expect(await list("2030-01-01")).toEqual(alerts)
  })

  it("gives what came after `since`, even if the server's clock went back", async () => {
    const { add, list, setClock } = await startWithPlan()
    await add()
    const [{ publishedAt }] = await list()
    expect(await list(publishedAt)).toEqual([])

    setClock("2030-02-01T00:00:00Z")
    await add({ id: "later" })
    expect(await list(publishedAt)).toMatchObject([{ id: "later" }])
  })

  it("gives a corrected alert again, but not one that was added twice", async () => {
    const { add, list } = await startWithPlan()
    expect(await add()).toBe("added")
    const [{ publishedAt }] = await list()
    expect(await add()).toBe("unchanged")
    expect(await list(publishedAt)).toEqual([])

    expect(await add({ title_es: "Otro título" })).toBe("corrected")
    expect(await list(publishedAt)).toMatchObject([{ title_es: "Otro título" }])
    expect(await list()).toHaveLength(1)
  })
})

describe("an alert file", () => {
  it("may have a byte-order mark and Windows line ends", () => {
    const text = `\ufeff${JSON.stringify(example, null, 2).replaceAll("\n", "\r\n")}`
    expect(readAlertFile(scratchFile(text))).toEqual(example)
  })

  it.each([
    [{ body_es: undefined }, /body_es/],
    [{ title_en: " " }, /title_en/],
    [{ weekOf: "01/02/2027" }, /written as 2027-01-04/],
    [{ category: "toll" }, /category/],
    [{ titel_en: "Typo" }, /titel_en/],
    [{ id: "a\u001b[2J" }, /control character/],
  ])("is refused with %j", (changes, message) => {
    const file = scratchFile(JSON.stringify({ ...example, ...changes }))
    expect(() => readAlertFile(file)).toThrow(message)
  })

  it("is refused if it is not JSON, or would lose its accents", () => {
    expect(() => readAlertFile(scratchFile("title: x"))).toThrow(/not JSON/)
    const latin1 = Buffer.from(JSON.stringify(example), "latin1")
    expect(() => readAlertFile(scratchFile(latin1))).toThrow(/not UTF-8/)
  })
})

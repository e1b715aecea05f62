import { newFamily } from "../test-utils/phone"
import { scratchDatabase, scratchFile } from "../test-utils/scratch"
import { runAdmin } from "../test-utils/server-process"
import { startTestApi } from "../test-utils/test-api"

async function startWithAdmin() {
  const database = await scratchDatabase()
  const { holder } = await newFamily((await startTestApi(database)).url)
  const admin = (...args: string[]) => runAdmin(database, ...args)
  const manifest = async () => (await holder.get("/rules/manifest?tier=family")).body
  return { holder, admin, manifest }
}

it("publishes lists to a running server, reports on them, and undoes", async () => {
  const { admin, manifest } = await startWithAdmin()
  const command = [
    ...["publish", "--tier", "family"],
    ...["--domains", scratchFile("bad[.]top\nsites.google.com\nbit.ly\nwikipedia.org")],
    ...["--popular", scratchFile("wikipedia.org")],
    // The second is Medicare's, which scammers forge.
    ...["--numbers", scratchFile("2025550143\n8006334227\n".repeat(2))],
  ]
  expect((await admin(...command, "--dry-run")).output).toContain("Nothing was published")
  expect(await manifest()).toEqual({ error: "unavailable" })

  const { code, output } = await admin(...command)
  const { version } = await manifest()
  expect(code).toBe(0)
  expect(output).toContain("skipped 1: a shared host\n      list.txt:2 sites.google.com")
  expect(output).toContain("skipped 1: an organisation's own number\n      +18006334227")
  expect(output).toMatch(new RegExp(`Published family ${version}.* 1 domains, 1 numbers`))

  await admin("republish", String(version))
  const again = (await manifest()).version
  expect(again).toBeGreaterThan(version)
  expect((await admin("releases")).output).toContain(`family ${again} (${version} again)`)
})

it("adds the example alert", async () => {
  const { holder, admin } = await startWithAdmin()
  expect(await admin("add-alert", "server/examples/alert.json")).toEqual({
    code: 0,
    output: "Alert example-delivery-fee: added.\n",
  })
  expect((await holder.get("/alerts")).body).toMatchObject([
    { id: "example-delivery-fee" },
  ])
})

it.each([
  ["--tier family --domains list.txt", /^--domains needs --popular/],
  ["--tier free --numbers list.txt", /^--numbers is for --tier family/],
  ["--tier family --numbers missing.txt", /^Cannot read missing.txt/],
  ["--tier family --min-complaints 1", /2 or more/],
  ["--tier family --rules missing", /missing/],
])("refuses publish %s in one line", async (options, message) => {
  const { code, output } = await runAdmin(
    await scratchDatabase(),
    ...["publish", ...options.split(" ")]
  )
  expect(code).toBe(1)
  expect(output).toMatch(message)
  expect(output.trim()).not.toContain("\n")
})

import { sql } from "kysely"
import path from "node:path"
import { newFamily, newPhone, refusal } from "../test-utils/phone"
import { scratchFile, scratchFolder } from "../test-utils/scratch"
import { runAdmin } from "../test-utils/server-process"
import { startTestApi } from "../test-utils/test-api"
import { openDatabase, SQLITE_FILE } from "./open-database"

it("refuses writes on a full disk, goes on reading, and recovers", async () => {
  const { url, db, log } = await startTestApi()
  const { holder } = await newFamily(url, 2)
  const before = await holder.status()

  // The file may not grow, which SQLite reports exactly as it does a full disk.
  await sql`pragma max_page_count = 1`.execute(db)
  let phone, answer
  do {
    phone = newPhone(url)
    answer = await phone.buy()
  } while (answer.status === 200)

  expect(answer).toMatchObject(refusal(503, "unavailable"))
  expect(log.join("")).toContain("SQLITE_FULL")
  expect((await phone.status()).plan).toBe("free")
  expect(await holder.status()).toEqual(before)

  await sql`pragma max_page_count = 1000000`.execute(db)
  expect((await phone.buy()).body.plan).toBe("family")
})

it("restores a backup that was taken while the server ran", async () => {
  const { url, settings } = await startTestApi()
  const { holder } = await newFamily(url, 2)
  const restored = scratchFolder()
  const backUp = () =>
    runAdmin({ DATA_DIR: settings.DATA_DIR }, "back-up", path.join(restored, SQLITE_FILE))
  expect((await backUp()).code).toBe(0)
  expect(await backUp()).toEqual({ code: 1, output: expect.stringContaining("exists") })

  const second = await startTestApi({ DATA_DIR: restored })
  const status = await newPhone(second.url, {}, holder.installId).status()
  expect(status).toEqual(await holder.status())
})

it("names a file that is not a database", async () => {
  const DATA_DIR = path.dirname(scratchFile("not a database".repeat(100), SQLITE_FILE))
  await expect(openDatabase({ DATA_DIR })).rejects.toThrow(
    `Cannot open the database in ${DATA_DIR}: file is not a database`
  )
})

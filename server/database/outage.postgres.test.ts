import { execFileSync } from "node:child_process"
import { newFamily, newPhone, refusal } from "../test-utils/phone"
import { postgresProgram, startCluster } from "../test-utils/postgres-cluster"
import { afterTest, scratchDatabase } from "../test-utils/scratch"
import { runScript, startServerProcess } from "../test-utils/server-process"
import { startTestApi } from "../test-utils/test-api"

it("answers 503 while the database is down, and recovers by itself", async () => {
  const cluster = await startCluster()
  afterTest(cluster.remove)
  const database = { DATABASE_URL: cluster.url.replace("@", ":hidden-password@") }
  const server = await startServerProcess(database)
  afterTest(server.stop)
  const { holder, code } = await newFamily(server.url, 2)
  const before = await holder.status()

  // Stopped among writes, so that connections die inside transactions too.
  async function buyUntilRefused(): Promise<object> {
    const answer = await newPhone(server.url).buy()
    return answer.status === 200 ? buyUntilRefused() : answer
  }
  const buying = Promise.all(Array.from({ length: 20 }, buyUntilRefused))
  await newFamily(server.url)
  await cluster.stop()

  const answers = [
    ...(await buying),
    await holder.get("/health"),
    await holder.get("/entitlement/status"),
    await holder.get("/rules/manifest?tier=free"),
    await newPhone(server.url).join(code),
  ]
  for (const answer of answers) expect(answer).toMatchObject(refusal(503, "unavailable"))

  const late = await runScript("server/main.ts", [], { ...database, PORT: "0" }).ended
  expect(late.code).toBe(1)
  expect(late.output).toMatch(/^Cannot open the database at DATABASE_URL: .*ECONNREFUSED/)
  expect(late.output).not.toContain("hidden-password")

  await cluster.start()
  expect(await holder.status()).toEqual(before)
  expect((await newPhone(server.url).join(code)).status).toBe(200)
})

it("restores a dump that was taken while the server ran", async () => {
  const { url, settings } = await startTestApi()
  const { holder } = await newFamily(url, 2)
  const input = execFileSync(postgresProgram("pg_dump"), ["-Fc", settings.DATABASE_URL!])

  const restored = await scratchDatabase()
  const args = ["--no-owner", "--single-transaction", "-d", restored.DATABASE_URL]
  execFileSync(postgresProgram("pg_restore"), args, { input })
  const second = await startTestApi(restored)
  const status = await newPhone(second.url, {}, holder.installId).status()
  expect(status).toEqual(await holder.status())
})

import { writeFileSync } from "node:fs"
import path from "node:path"
import { newPhone } from "../server/test-utils/phone"
import { afterTest, scratchFile, scratchFolder } from "../server/test-utils/scratch"
import { runScript } from "../server/test-utils/server-process"
import { servePreview } from "./serve-preview"

const PAGE = "<title>The app</title>"

async function start() {
  const webRoot = path.dirname(scratchFile(PAGE, "index.html"))
  writeFileSync(path.join(webRoot, "reader.wasm"), "")
  const preview = await servePreview({ dataDir: scratchFolder(), webRoot })
  afterTest(preview.close)
  return preview
}

it("serves the app at every screen's path, and the API beside it", async () => {
  const { url, publish } = await start()
  const browser = newPhone(url, { accept: "text/html,*/*" })
  for (const screen of ["/", "/settings", "/family", "/alerts", "/guide/3"]) {
    expect(String((await browser.get(screen)).body)).toBe(PAGE)
  }

  const app = newPhone(url)
  expect((await app.get("/reader.wasm")).headers.get("content-type")).toBe(
    "application/wasm"
  )
  expect((await app.get("/missing.js")).body).toEqual({ error: "not_found" })
  expect((await app.buy()).body.plan).toBe("family")
  expect((await app.get("/alerts")).body).toEqual([])

  const { version } = await publish({ tier: "family", domains: ["bad.top"] })
  expect((await app.get("/rules/manifest?tier=family")).body.version).toBe(version)
})

it("says that its port is in use before it builds anything", async () => {
  const PORT = new URL((await start()).url).port
  const { code, output } = await runScript("scripts/start.ts", [], { PORT }).ended
  expect(code).toBe(1)
  expect(output).toMatch(new RegExp(`^Port ${PORT} is in use`))
})

import fs from "node:fs"
import os from "node:os"
import path from "node:path"
import { exportWebIfStale } from "../../scripts/export-web"

/** The run serves its own copy, so that an edit made meanwhile cannot change the app. */
export default async function exportOnce() {
  const copy = fs.mkdtempSync(path.join(os.tmpdir(), "e2e-web-"))
  process.once("exit", () => fs.rmSync(copy, { recursive: true, force: true }))
  fs.cpSync(await exportWebIfStale(), copy, { recursive: true })
  process.env.E2E_WEB_ROOT = copy
}

import fs from "node:fs"
import path from "node:path"
import { chromium } from "playwright-core"

/** Starts the Chromium on PATH. Playwright's own browser download is never used. */
export function launchChromium(args: string[] = []) {
  const executablePath = String(process.env.PATH)
    .split(path.delimiter)
    .map((folder) => path.join(folder, "chromium"))
    .find((file) => fs.existsSync(file))
  if (!executablePath) {
    throw new Error("chromium is not on PATH. On Debian: apt-get install chromium")
  }
  return chromium.launch({ executablePath, args })
}

import fs from "node:fs"
import os from "node:os"
import path from "node:path"
import type { Browser } from "playwright-core"
import { launchChromium } from "../../scripts/chromium"
import { servePreview } from "../../scripts/serve-preview"
import { createPhone, type Phone, type PhoneOptions } from "./phone"

export interface WorldOptions {
  /** The server's clock. */
  now?: () => Date
  browserArgs?: string[]
}

export interface World {
  server: Awaited<ReturnType<typeof servePreview>>
  /** A folder that is deleted with the world. */
  scratch: string
  /** A phone that has not opened the app yet. */
  newPhone(options?: PhoneOptions): Promise<Phone>
  /** An English phone that has been set up, and shows Home. */
  readyPhone(options?: PhoneOptions): Promise<Phone>
}

async function describeScreens(phones: Phone[]) {
  const screens = phones.map(async ({ page, faults }, index) => {
    const screen = await page
      .locator("body")
      .ariaSnapshot({ timeout: 5000 })
      .catch(String)
    return [`\nPhone ${index + 1}, at ${page.url()}`, ...faults, screen].join("\n")
  })
  return (await Promise.all(screens)).join("\n")
}

/** Runs `story` with a new backend on loopback and a new browser, and removes both. */
export async function inWorld<T>(
  story: (world: World) => Promise<T>,
  { now, browserArgs }: WorldOptions = {}
) {
  const scratch = fs.mkdtempSync(path.join(os.tmpdir(), "e2e-"))
  const webRoot = process.env.E2E_WEB_ROOT
  const server = await servePreview({ dataDir: path.join(scratch, "data"), now, webRoot })
  const phones: Phone[] = []
  let browser: Promise<Browser> | undefined

  async function newPhone(options?: PhoneOptions) {
    browser ??= launchChromium(browserArgs)
    const phone = await createPhone(await browser, new URL(server.url).origin, options)
    phones.push(phone)
    return phone
  }

  async function readyPhone(options?: PhoneOptions) {
    const phone = await newPhone(options)
    await phone.open()
    await phone.onboard()
    return phone
  }

  try {
    const result = await story({ server, scratch, newPhone, readyPhone })
    if (phones.some(({ faults }) => faults.length > 0))
      throw new Error("A phone had a fault")
    return result
  } catch (error) {
    console.log(await describeScreens(phones))
    throw error
  } finally {
    await browser?.then((running) => running.close()).catch(console.log)
    await server.close()
    fs.rmSync(scratch, { recursive: true, force: true })
  }
}

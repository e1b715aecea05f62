import { spawnSync } from "node:child_process"
import { mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"
import { build } from "../../../scripts/build"

export const CLI = path.join(__dirname, "../../../generated/cli.js")
export const SCAM = "Your package is held, pay fee at scam-test.example"
export const CHAT = "See you at lunch on Sunday"

let folder
beforeAll(() => {
  build()
  folder = mkdtempSync(path.join(tmpdir(), "cli-test-"))
})
afterAll(() => rmSync(folder, { recursive: true }))

export function saved(name, content) {
  const file = path.join(folder, name)
  writeFileSync(file, content)
  return file
}

export function cli(args, input: string | Buffer = "") {
  return spawnSync(process.execPath, [CLI, ...args], { input, encoding: "utf8" })
}

/** Runs a bash script in which `cli` is the command line. */
export function shell(script) {
  const prelude = `set -o pipefail; cli() { "${process.execPath}" "${CLI}" "$@"; }`
  return spawnSync("bash", ["-c", `${prelude}; ${script}`], { encoding: "utf8" })
}

export const jsonLines = (...records) =>
  records.map((record) => `${JSON.stringify(record)}\n`).join("")

export const answers = ({ stdout }) =>
  stdout
    .split("\n")
    .slice(0, -1)
    .map((line) => JSON.parse(line))

export const actions = (run) => answers(run).map((answer) => answer.action)

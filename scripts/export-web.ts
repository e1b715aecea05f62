import { execFile } from "node:child_process"
import { createHash } from "node:crypto"
import fs from "node:fs"
import path from "node:path"
import { promisify } from "node:util"
import { OperatorError } from "../server/operator-error"
import { build } from "./build"

const ROOT = path.join(__dirname, "..")
const EXPORT = path.join(ROOT, "generated/web")
const STAMP = path.join(ROOT, "generated/web-sources.txt")

const SOURCE_FOLDERS = [
  ...["app", "components", "hooks", "stores", "services", "modules"],
  ...["assets", "constants", "locales", "types", "utils", "contract", "engine"],
]
const SOURCE_FILES = [
  "entry.ts",
  "app.config.ts",
  "metro.config.js",
  "package.json",
  "package-lock.json",
  "generated/rules.bin",
]

const EXPO_ENVIRONMENT = {
  // These three keep Expo from making any outside connection.
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  CI: "1",
  // The preview calls its own origin, whatever server a phone build is set up for.
  EXPO_NO_DOTENV: "1",
  EXPO_PUBLIC_API_URL: undefined,
}

function digestSources(): string {
  const inFolders = SOURCE_FOLDERS.flatMap((folder) =>
    fs
      .readdirSync(path.join(ROOT, folder), { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.relative(ROOT, path.join(entry.parentPath, entry.name)))
  )
  const hash = createHash("sha256")
  for (const file of [...SOURCE_FILES, ...inFolders.sort()]) {
    if (/\.test\.tsx?$|test-utils/.test(file)) continue
    hash.update(file).update(fs.readFileSync(path.join(ROOT, file)))
  }
  return hash.digest("hex")
}

/** Returns the folder of the app's web build, which is made afresh if a source changed. */
export async function exportWebIfStale(): Promise<string> {
  build()
  const digest = digestSources()
  const isBuilt = fs.existsSync(STAMP) && fs.existsSync(EXPORT)
  if (isBuilt && fs.readFileSync(STAMP, "utf8") === digest) return EXPORT

  console.log("Building the web preview. The first build takes a minute or two.")
  // Built aside, so that a failed build leaves the last good one whole.
  const staging = fs.mkdtempSync(path.join(ROOT, "generated/.web-"))
  try {
    await promisify(execFile)(
      process.execPath,
      [require.resolve("expo/bin/cli"), "export", "-p", "web", "--output-dir", staging],
      { cwd: ROOT, env: { ...process.env, ...EXPO_ENVIRONMENT } }
    ).catch(({ stdout, stderr }) => {
      throw new OperatorError(`The web build failed.\n${stdout}${stderr}`)
    })
    fs.rmSync(EXPORT, { recursive: true, force: true })
    fs.renameSync(staging, EXPORT)
    fs.writeFileSync(STAMP, digest)
  } finally {
    fs.rmSync(staging, { recursive: true, force: true })
  }
  return EXPORT
}

import { spawnSync } from "node:child_process"
import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"

export const ROOT = join(__dirname, "..")
export const PACKAGE = ["--package-path", "native-tests", "--scratch-path", "/mnt/build"]

/** A folder that lasts until this process ends. The chroot sees it as /mnt. */
export const workFolder = mkdtempSync(join(tmpdir(), "native-tests-"))
process.on("exit", () => rmSync(workFolder, { recursive: true }))

/** Runs a command in the chroot, from the repository's root. */
export function runWithSwift(...command: string[]) {
  const { status, stdout, error } = spawnSync(
    join(__dirname, "with-swift.sh"),
    [workFolder, ...command],
    { encoding: "utf8", stdio: ["ignore", "pipe", "inherit"], maxBuffer: Infinity }
  )
  if (error) throw error
  return { succeeded: status === 0, output: stdout }
}

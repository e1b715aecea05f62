import { readdirSync } from "node:fs"
import { join } from "node:path"
import { writeFixtures } from "./fixtures"
import { PACKAGE, ROOT, runWithSwift, workFolder } from "./swift"

/** One result for each XCTest case, and a failure if the run did not reach its end. */
function runSwiftTests(): boolean[] {
  const { succeeded, output } = runWithSwift("swift", "test", ...PACKAGE)
  console.log(output.replace(/^Test (Suite .*|Case .* started at .*)\n/gm, ""))
  const results = [...output.matchAll(/^Test Case '.*' (passed|failed)/gm)].map(
    ([, result]) => result === "passed"
  )
  const isAccountedFor = succeeded ? results.length > 0 : results.includes(false)
  return isAccountedFor ? results : [...results, false]
}

/** All that Linux can do for the files that need Apple's frameworks or Expo's. */
function checkSyntax(): boolean[] {
  return ["targets", "modules"].flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true, encoding: "utf8" })
      .filter((name) => name.endsWith(".swift"))
      .map((name) => {
        const file = join(folder, name)
        const { succeeded } = runWithSwift("swiftc", "-frontend", "-parse", file)
        console.log(`Syntax of ${file} ${succeeded ? "passed" : "failed"}`)
        return succeeded
      })
  )
}

async function main() {
  const compared = await writeFixtures(join(workFolder, "fixtures"))
  console.log(`Comparing the Swift host with Node on ${compared} labelled texts.`)

  const results = [...runSwiftTests(), ...checkSyntax()]
  const failed = results.filter((passed) => !passed).length
  console.log(`${results.length - failed} passed, ${failed} failed`)
  process.exitCode = failed ? 1 : 0
}

void main()

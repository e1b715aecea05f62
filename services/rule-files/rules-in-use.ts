import { openFilter } from "../../engine"
import { supersedes } from "../../engine/supersedes"
import { readActiveFiles } from "./active-files"
import { readVerified } from "./stored-files"
import type { RuleFilesPlatform, RulesInUse } from "./types"

/**
 * Returns a loader that chooses as the filter extension does: the download that active.json
 * names, unless it cannot be used or the bundled rules are newer.
 */
export function createRulesLoader(
  platform: RuleFilesPlatform
): () => Promise<RulesInUse> {
  let bundled: RulesInUse | undefined
  let opened: { file: string; rules: RulesInUse } | undefined

  async function openBundled(): Promise<RulesInUse> {
    const bytes = await platform.readBundledRules()
    return { source: "bundled", bytes, filter: openFilter(bytes) }
  }

  async function openDownload(): Promise<RulesInUse | undefined> {
    const { rules, downloads } = await readActiveFiles(platform.folder)
    if (opened?.file === rules) return opened.rules

    opened = undefined
    const stored = Object.values(downloads).find(({ file }) => file === rules)
    const bytes = stored && (await readVerified(platform, stored))
    if (!bytes) return undefined
    const { file, sha256 } = stored
    opened = {
      file,
      rules: { source: "download", sha256, bytes, filter: openFilter(bytes) },
    }
    return opened.rules
  }

  return async () => {
    bundled ??= await openBundled()
    const download = await openDownload().catch(() => undefined)
    return download && !supersedes(bundled.filter.header, download.filter.header)
      ? download
      : bundled
  }
}

import { appVersion } from "../app-version"
import { ruleFiles } from "../rule-files"
import { isOutdated } from "./update-policy"
import { readCheck, readRuleSet } from "./update-records"

/** The rules in use, and what is known of their age. */
export async function readRuleStatus() {
  const { source, filter } = await ruleFiles.load()
  const { tier, version, builtAt } = filter.header
  const ruleSet = source === "download" ? await readRuleSet(tier) : null
  const updatedAt = new Date(ruleSet?.downloadedAt ?? builtAt)
  const lastSuccess = await readCheck("succeeded")
  return {
    version,
    updatedAt,
    overdue: isOutdated(lastSuccess?.at ?? updatedAt, new Date()),
    needsAppUpdate: (await readCheck("needs-app-update"))?.appVersion === appVersion(),
  }
}

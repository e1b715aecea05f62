import { createRuleFiles } from "./create-rule-files"
import { platform } from "./platform"

export type { RulesInUse } from "./types"

/** The only writer of the files that the two extensions read. */
export const ruleFiles = createRuleFiles(platform)
export const { sha256Hex } = platform

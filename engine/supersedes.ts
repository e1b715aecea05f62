import type { RuleFileHeader } from "./types"

/**
 * Whether an app update has brought newer rules than a download. The filter asks as well
 * as the app, because iOS updates an app that nobody opens.
 */
export function supersedes(bundled: RuleFileHeader, download: RuleFileHeader): boolean {
  return bundled.tier === download.tier && bundled.version > download.version
}

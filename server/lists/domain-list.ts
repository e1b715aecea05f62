import type { RuleSources } from "../../compiler"
import { HOSTS, HOSTS_FILE_ADDRESS } from "./hosts"
import { readRows } from "./list-file"
import { protectHosts } from "./protected-hosts"
import { Skipped, type ScreenedList } from "./skipped"

export function readDomainList(
  files: string[],
  popularFiles: string[],
  sources: RuleSources
): ScreenedList {
  const popular: string[] = []
  for (const { values } of readRows(popularFiles, HOSTS)) popular.push(...values)
  const whyProtected = protectHosts(sources, popular)

  const taken = new Set<string>()
  const skipped = new Skipped()
  for (const { place, text, values } of readRows(files, HOSTS)) {
    if (values.length === 0) {
      skipped.add("not a host name", `${place} ${text}`)
    } else if (values.length > 1 && !HOSTS_FILE_ADDRESS.test(text)) {
      // One of them may be the reporter, or the bank that the scam imitates.
      skipped.add("host names in several columns (keep only one)", `${place} ${text}`)
    } else {
      for (const host of values) {
        const reason = taken.has(host) ? "a repeat" : whyProtected(host)
        if (reason) skipped.add(reason, `${place} ${host}`)
        else taken.add(host)
      }
    }
  }
  return { taken: [...taken], skipped }
}

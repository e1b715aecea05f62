import { readReportedNumbers } from "../../engine"
import { oneAtATime } from "../../utils/one-at-a-time"
import { getCallDirectoryStatus, reloadCallDirectory } from "../call-directory"
import { i18n } from "../i18n"
import { ruleFiles } from "../rule-files"
import {
  deleteLabels,
  readDirectory,
  readLabelList,
  writeDirectory,
  writeLabels,
} from "./label-records"

const inTurn = oneAtATime()

/**
 * Makes the call labels match the rules in use and the language: the Family rules bring
 * their reported numbers, and the free rules clear them.
 */
export function syncCallLabels(): Promise<void> {
  return inTurn(async () => {
    const { bytes, filter } = await ruleFiles.load()
    const { tier, version } = filter.header
    const numbers = tier === "family" ? readReportedNumbers(bytes) : null
    const wording = i18n.t("family:calls.label")
    const contents = numbers && `${version} ${wording}`

    if (await needsReload(contents)) {
      // Recorded first, so that work that is cut short is taken up again.
      await writeDirectory({ contents, outcome: "busy" })
      await (numbers
        ? ruleFiles.writeCallLabels(numbers, wording)
        : ruleFiles.clearCallLabels())
      await writeDirectory({ contents, outcome: await reloadCallDirectory() })
    }

    if (!numbers) await deleteLabels()
    else if ((await readLabelList())?.version !== version)
      await writeLabels(version, numbers)
  })
}

async function needsReload(contents: string | null): Promise<boolean> {
  const last = await readDirectory()
  if (last.contents !== contents) return true
  if (last.outcome === "disabled") return (await getCallDirectoryStatus()) === "enabled"
  return last.outcome !== "loaded"
}

import { getCallDirectoryStatus } from "../call-directory"
import { readDirectory, readLabelList } from "./label-records"

/** What iOS says of the call directory, and what the app has given it. */
export async function readLabelStatus() {
  const status = await getCallDirectoryStatus()
  const { outcome } = await readDirectory()
  const notLoaded = status === "enabled" && outcome !== "loaded"
  return {
    state: notLoaded ? ("notLoaded" as const) : status,
    list: await readLabelList(),
  }
}

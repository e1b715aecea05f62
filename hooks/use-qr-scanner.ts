import { askForCamera } from "../services/camera"
import { prepareQrReader } from "../services/qr-reader"
import { Problem } from "../types/problem"
import { useTask } from "./use-task"

/** Succeeds once the camera may be shown. Reset it to put the camera away. */
export const useQrScanner = () =>
  useTask(async () => {
    if (!(await askForCamera())) throw new Problem("noCamera")
    await prepareQrReader().catch((error: unknown) => {
      throw new Problem("offline", error)
    })
  })

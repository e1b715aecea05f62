import { once } from "node:events"
import { createServer } from "node:net"
import { explainListenError } from "../server/listen-error"
import { closeOnSignal, reportFailure } from "../server/run-process"
import type { Settings } from "../server/settings"
import { previewSettings, servePreview } from "./serve-preview"

/** Found out now, rather than after a minute of building. */
async function checkPortIsFree(settings: Settings) {
  const probe = createServer().listen(settings.PORT, settings.HOST)
  await once(probe, "listening").catch((error) => {
    throw explainListenError(error, settings)
  })
  await once(probe.close(), "close")
}

async function start() {
  const settings = previewSettings(process.env.DATA_DIR, process.env.PORT)
  await checkPortIsFree(settings)
  const preview = await servePreview({ dataDir: settings.DATA_DIR, port: settings.PORT })
  closeOnSignal(preview.close)
  console.log(`SMS Scam Filter is running at ${preview.url}`)
}

start().catch(reportFailure)

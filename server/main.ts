import { closeOnSignal, reportFailure } from "./run-process"
import { readSettings } from "./settings"
import { startServer } from "./start-server"

async function main() {
  const server = await startServer(readSettings(process.env))
  closeOnSignal(server.close)
}

main().catch(reportFailure)

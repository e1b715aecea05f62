import { grouped } from "./report"

const REDRAW_MILLISECONDS = 100
const CLEAR_LINE = "\r\x1b[K"

/** One line on the terminal that counts texts. It writes nothing to a file or a pipe. */
export function createProgress(terminal: NodeJS.WriteStream, totalBytes?: number) {
  let drawnAt = 0
  let isShown = false
  return {
    update(texts: number, bytes: number) {
      if (!terminal.isTTY || Date.now() - drawnAt < REDRAW_MILLISECONDS) return
      const share = totalBytes ? ` (${Math.floor((100 * bytes) / totalBytes)}%)` : ""
      terminal.write(`${CLEAR_LINE}Checked ${grouped(texts)} texts${share}`)
      drawnAt = Date.now()
      isShown = true
    },
    clear() {
      if (isShown) terminal.write(CLEAR_LINE)
      isShown = false
    },
  }
}

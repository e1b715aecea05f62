/** Half a frame at 60 Hz, which leaves the other half for touches and drawing. */
const BUSY_MS = 8

/**
 * For long work on the screen's thread. Await the returned function between small
 * steps: it gives the thread back whenever the work has held it for a while.
 */
export function pace(): () => Promise<void> {
  let busySince = performance.now()
  return async () => {
    if (performance.now() - busySince < BUSY_MS) return
    await new Promise((resolve) => setTimeout(resolve, 0))
    busySince = performance.now()
  }
}

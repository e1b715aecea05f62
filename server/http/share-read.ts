import { setImmediate } from "node:timers/promises"

/**
 * Lets all callers in one turn of the event loop share one read. Under load that saves
 * most queries, yet no answer is stale: the read starts after the last of them has asked.
 */
export function shareRead<Result>(read: () => Promise<Result>): () => Promise<Result> {
  let next: Promise<Result> | undefined
  return () =>
    (next ??= setImmediate().then(() => {
      next = undefined
      return read()
    }))
}

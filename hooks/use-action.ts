import { useRef, useState } from "react"

/**
 * Tracks an action that can fail. `run` resolves to whether it succeeded, and ignores
 * a second tap while the first is under way.
 */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>
) {
  const [state, setState] = useState<"idle" | "busy" | "failed">("idle")
  const running = useRef(false)

  async function run(...args: Args) {
    if (running.current) return false
    running.current = true
    setState("busy")
    try {
      await action(...args)
      setState("idle")
      return true
    } catch {
      setState("failed")
      return false
    } finally {
      running.current = false
    }
  }

  return { run, busy: state === "busy", failed: state === "failed" }
}

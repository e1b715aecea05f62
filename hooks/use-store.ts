import type { Readable } from "@xstate/store"
import { useCallback, useSyncExternalStore } from "react"

/** The context of a store, kept current. */
export function useStore<Context>(store: Readable<{ context: Context }>): Context {
  const subscribe = useCallback(
    (onChange: () => void) => store.subscribe(onChange).unsubscribe,
    [store]
  )
  return useSyncExternalStore(subscribe, () => store.get().context)
}

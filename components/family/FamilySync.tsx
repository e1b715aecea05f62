import { useFamilySync } from "../../hooks/use-family-sync"

/** Apart from the root layout, so that its queries never redraw a screen. */
export function FamilySync() {
  useFamilySync()
  return null
}

import type { FilterConfirmation } from "../types/filter-confirmation"

export type FilterState =
  | { enabled: true; confirmedAt: string }
  | { enabled: false; reason: "unconfirmed" | "newPhone" | "iosUpgraded" }

/** Her answer holds only for the phone and the major iOS version that she gave it on. */
export function filterState(
  confirmation: FilterConfirmation | null,
  phone: { phoneMark: string | null; iosVersion: number }
): FilterState {
  if (!confirmation) return { enabled: false, reason: "unconfirmed" }
  if (confirmation.phoneMark !== phone.phoneMark) {
    return { enabled: false, reason: "newPhone" }
  }
  if (confirmation.iosVersion < phone.iosVersion) {
    return { enabled: false, reason: "iosUpgraded" }
  }
  return { enabled: true, confirmedAt: confirmation.confirmedAt }
}

import { z } from "zod"
import type { FilterConfirmation } from "../../types/filter-confirmation"
import { readRow, runStatement, writeRow } from "./rows"

const confirmationRow = z.object({
  confirmedAt: z.iso.datetime(),
  iosVersion: z.int(),
  phoneMark: z.string(),
})

export function readConfirmation(): Promise<FilterConfirmation | null> {
  return readRow(confirmationRow, "SELECT * FROM filter_confirmation")
}

export function writeConfirmation(confirmation: FilterConfirmation | null) {
  return confirmation
    ? writeRow("filter_confirmation", { id: 1, ...confirmation })
    : runStatement("DELETE FROM filter_confirmation")
}

import { z } from "zod"
import { receiptSchema } from "../../contract"

/** A receipt as JSON text, which is how it is stored. */
export const receiptText = z
  .string()
  .transform((text): unknown => JSON.parse(text))
  .pipe(receiptSchema)

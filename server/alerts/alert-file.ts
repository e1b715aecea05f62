import { z } from "zod"
import { scamAlertSchema } from "../../contract"
import { OperatorError } from "../operator-error"
import { readTextFile } from "../read-text-file"
import type { NewAlert } from "./alerts"

const CONTROL_CHARACTER = /(?![\n\r\t])\p{Cc}/u

const alertFileSchema = scamAlertSchema
  .omit({ publishedAt: true })
  .extend({ weekOf: z.iso.date("must be a date written as 2027-01-04") })
  .strict()
  .refine(
    (alert) => !Object.values(alert).some((text) => CONTROL_CHARACTER.test(text)),
    "a field holds a control character"
  )

export function readAlertFile(file: string): NewAlert {
  const text = readTextFile(file)
  let json: unknown
  try {
    json = JSON.parse(text)
  } catch (error) {
    throw new OperatorError(`${file} is not JSON: ${(error as Error).message}`)
  }
  const result = alertFileSchema.safeParse(json)
  if (result.success) return result.data
  throw new OperatorError(`${file} is not an alert:\n${z.prettifyError(result.error)}`)
}

import type { ContactFields, TrustedContact } from "../types/contact"
import { toE164, type PhoneProblem } from "./phone-number"

export const MAX_NAME_LENGTH = 40

export interface ContactProblems {
  name?: "nameMissing" | "nameTooLong"
  phone?: PhoneProblem | "phoneDuplicate"
  /** Who already has the number. */
  duplicateOf?: string
}

export type ContactReview =
  { valid: true; fields: ContactFields } | { valid: false; problems: ContactProblems }

export function reviewContact(
  typed: ContactFields,
  others: TrustedContact[],
  country: string | null
): ContactReview {
  const problems: ContactProblems = {}

  const name = typed.name.normalize("NFC").replace(/\s+/g, " ").trim()
  if (!name) problems.name = "nameMissing"
  if ([...name].length > MAX_NAME_LENGTH) problems.name = "nameTooLong"

  const parsed = toE164(typed.phone, country)
  if ("problem" in parsed) {
    return { valid: false, problems: { ...problems, phone: parsed.problem } }
  }

  const duplicateOf = others.find(({ phone }) => phone === parsed.phone)?.name
  if (duplicateOf !== undefined) {
    return {
      valid: false,
      problems: { ...problems, phone: "phoneDuplicate", duplicateOf },
    }
  }

  if (problems.name) return { valid: false, problems }
  return { valid: true, fields: { name, phone: parsed.phone } }
}

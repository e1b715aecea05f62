import { z } from "zod"

/** A to Z and 2 to 9, without I, L and O, which are misread as 1 and 0. */
export const SHARE_CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"
export const SHARE_CODE_LENGTH = 8

export const shareCodeSchema = z
  .string()
  .regex(new RegExp(`^[${SHARE_CODE_ALPHABET}]{${SHARE_CODE_LENGTH}}$`))

// Keyboards turn hyphens into dashes, and pasted text brings invisible marks.
const SEPARATORS = /[\s\-\u00ad\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2212]/g

/** Turns a code as typed or pasted ("abcd-2345") into its stored form ("ABCD2345"). */
export function normalizeShareCode(typed: string): string {
  return typed.normalize("NFKC").replace(SEPARATORS, "").toUpperCase()
}

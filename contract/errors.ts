import { z } from "zod"

/** Every refusal that the server gives, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_request: 400,
  invalid_nickname: 400,
  receipt_not_valid: 400,
  install_id_required: 401,
  plan_required: 403,
  holder_required: 403,
  not_found: 404,
  code_not_valid: 404,
  member_not_found: 404,
  plan_full: 409,
  own_code: 409,
  format_not_served: 410,
  body_too_large: 413,
  json_required: 415,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const

export type ErrorCode = keyof typeof ERROR_STATUS

export const errorAnswerSchema = z.object({
  error: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
})

import type { ErrorCode } from "../contract"

/** Thrown to answer a call with `{"error": code}`. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly retryAfterSeconds?: number
  ) {
    super(code)
  }
}

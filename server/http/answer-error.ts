import type { FastifyError, FastifyReply, FastifyRequest } from "fastify"
import { ERROR_STATUS, type ErrorCode } from "../../contract"
import { isStorageFailure } from "../database/storage-failure"
import { Refusal } from "../refusal"
import { CACHE_CONTROL } from "./cache-control"

const CODE_BY_FIELD: Partial<Record<string, ErrorCode>> = {
  nickname: "invalid_nickname",
  receipt: "receipt_not_valid",
  deviceId: "member_not_found",
  version: "not_found",
}

const CODE_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  404: "not_found",
  413: "body_too_large",
  415: "json_required",
  429: "rate_limited",
}

function codeOf(error: FastifyError | Refusal): ErrorCode {
  if (error instanceof Refusal) return error.code
  if (error.validation) {
    const [, field] = error.validation[0].instancePath.split("/")
    return CODE_BY_FIELD[field] ?? "invalid_request"
  }
  if (error.statusCode && error.statusCode < 500) {
    return CODE_BY_STATUS[error.statusCode] ?? "invalid_request"
  }
  return isStorageFailure(error) ? "unavailable" : "internal_error"
}

/** Every failure, Fastify's own included, leaves as `{"error": code}` and nothing more. */
export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply
) {
  const code = codeOf(error)
  const status = ERROR_STATUS[code]
  if (status >= 500) {
    request.log.error({ err: error, route: request.routeOptions.url }, code)
  }
  if (error instanceof Refusal && error.retryAfterSeconds) {
    reply.header("retry-after", error.retryAfterSeconds)
  }
  reply
    .status(status)
    .header("cache-control", CACHE_CONTROL.private)
    .send({ error: code })
}

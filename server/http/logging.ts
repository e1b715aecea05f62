import {
  LogController,
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
} from "fastify"
import type { Settings } from "../settings"

export interface LogStream {
  write(line: string): void
}

/** Logs a call by its route's pattern: the address and path can identify a family. */
class RouteLog extends LogController {
  constructor() {
    super({ disableRequestLogging: true })
  }

  override requestCompleted(
    _error: unknown,
    request: FastifyRequest,
    reply: FastifyReply
  ) {
    if (request.log.level !== "debug") return
    request.log.debug({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    })
  }
}

/** Leaves out the message and details, in which a database quotes the row's values. */
function describeError({ name, code, stack = "" }: FastifyError) {
  const frames = stack.split("\n").filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line))
  return { type: name, code, message: "", stack: frames.join("\n") }
}

export function loggingOptions(level: Settings["LOG_LEVEL"], stream?: LogStream) {
  return {
    logger: { level, stream, serializers: { err: describeError } },
    logController: new RouteLog(),
  }
}

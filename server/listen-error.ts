import { OperatorError } from "./operator-error"
import type { Settings } from "./settings"

export function explainListenError(
  { code, message }: NodeJS.ErrnoException,
  { HOST, PORT }: Settings
) {
  return new OperatorError(
    code === "EADDRINUSE"
      ? `Port ${PORT} is in use. Stop the program that has it, or set PORT to another.`
      : `Cannot listen on HOST ${HOST}, PORT ${PORT}: ${message}`
  )
}

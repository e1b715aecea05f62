import { getSystemErrorMap } from "node:util"

export const EXIT_STATUS = { judged: 0, badLines: 1, failed: 2 } as const

/** Ends the run with a message for the user, and no stack trace. */
export class Failure extends Error {}

/** Words a system error, as in "cannot read a.txt: no such file or directory". */
export function explained(error: unknown, attempt: string): unknown {
  const { errno = 0 } = error as NodeJS.ErrnoException
  const cause = getSystemErrorMap().get(errno)?.[1]
  return cause ? new Failure(`cannot ${attempt}: ${cause}`) : error
}

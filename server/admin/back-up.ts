import { sql } from "kysely"
import { existsSync } from "node:fs"
import { rename, rm, writeFile } from "node:fs/promises"
import type { Database } from "../database/schema"
import { OperatorError } from "../operator-error"

/** Copies a SQLite database as it is at one moment, while the server goes on running. */
export async function backUp(db: Database, file: string) {
  if (existsSync(file)) throw new OperatorError(`${file} exists already.`)
  // Named at the end, so that a backup which was cut short is never taken for a whole one.
  const partial = `${file}.partial`
  try {
    await writeFile(partial, "", { mode: 0o600 })
    await sql`vacuum into ${partial}`.execute(db)
    await rename(partial, file)
  } catch (error) {
    await rm(partial, { force: true })
    throw new OperatorError(`Cannot write ${file}: ${(error as Error).message}`)
  }
}

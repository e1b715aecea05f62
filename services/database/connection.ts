import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite"
import { oneAtATime } from "../../utils/one-at-a-time"
import { migrate } from "./migrations"

let database: SQLiteDatabase | undefined
let migrated = false
const inTurn = oneAtATime()

async function open() {
  database ??= await openDatabaseAsync("sms-scam-filter.db")
  if (!migrated) await migrate(database)
  migrated = true
  return database
}

/**
 * Runs tasks one at a time, because on a shared connection one task's rollback would
 * take another's write with it. So a task must not call `withDatabase` itself.
 * A failed opening is tried again by the next task.
 */
export function withDatabase<T>(task: (database: SQLiteDatabase) => Promise<T>) {
  return inTurn(async () => task(await open()))
}

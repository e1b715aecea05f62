import type { Database } from "./schema"

/**
 * Runs `work` in a transaction while no other, in any process, is writing.
 *
 * Updating one row first takes SQLite's write lock and PostgreSQL's row lock alike, so
 * "count the seats, then take one" is safe on both. Writes are rare here (a join, a
 * renewal), and reads never wait. Keep slow work, such as asking a store, outside.
 */
export function writeAlone<Result>(
  db: Database,
  work: (transaction: Database) => Promise<Result>
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    await transaction.updateTable("writeLock").set({ id: 1 }).execute()
    return work(transaction)
  })
}

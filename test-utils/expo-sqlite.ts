import Database from "better-sqlite3"

function bindings(parameters: unknown[]) {
  return parameters
    .flat()
    .map((value) => (typeof value === "boolean" ? Number(value) : value))
}

/** Stands in for expo-sqlite's async API, on a real SQLite database in memory. */
export async function openDatabaseAsync() {
  const database = new Database(":memory:")
  return {
    async execAsync(source: string) {
      database.exec(source)
    },
    async runAsync(source: string, ...parameters: unknown[]) {
      const result = database.prepare(source).run(...bindings(parameters))
      return { changes: result.changes, lastInsertRowId: Number(result.lastInsertRowid) }
    },
    async getFirstAsync(source: string, ...parameters: unknown[]) {
      return database.prepare(source).get(...bindings(parameters)) ?? null
    },
    async getAllAsync(source: string, ...parameters: unknown[]) {
      return database.prepare(source).all(...bindings(parameters))
    },
    async withTransactionAsync(work: () => Promise<void>) {
      database.exec("BEGIN")
      try {
        await work()
        database.exec("COMMIT")
      } catch (error) {
        database.exec("ROLLBACK")
        throw error
      }
    },
    async closeAsync() {
      database.close()
    },
  }
}

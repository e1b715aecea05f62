import type { SQLiteDatabase } from "expo-sqlite"
import type { z } from "zod"
import { withDatabase } from "./connection"

type Value = string | number | boolean | null

export async function readRows<Row>(
  schema: z.ZodType<Row>,
  query: string,
  ...parameters: Value[]
): Promise<Row[]> {
  const rows = await withDatabase((database) => database.getAllAsync(query, parameters))
  return rows.map((row) => schema.parse(row))
}

export async function readRow<Row>(
  ...query: Parameters<typeof readRows<Row>>
): Promise<Row | null> {
  return (await readRows(...query))[0] ?? null
}

/** One statement is whole by itself, and needs no transaction. */
export function runStatement(statement: string, ...parameters: Value[]) {
  return withDatabase((database) => database.runAsync(statement, parameters))
}

/** Stores `row`, whose keys are the table's columns, in place of any with its key. */
export function putRow(
  database: SQLiteDatabase,
  table: string,
  row: Record<string, Value>
) {
  const columns = Object.keys(row)
  return database.runAsync(
    `INSERT OR REPLACE INTO ${table} (${columns.join()})
     VALUES (${columns.map(() => "?").join()})`,
    Object.values(row)
  )
}

export function inTransaction(work: (database: SQLiteDatabase) => Promise<unknown>) {
  return withDatabase((database) =>
    database.withTransactionAsync(async () => void (await work(database)))
  )
}

export function writeRow(table: string, row: Record<string, Value>) {
  return inTransaction((database) => putRow(database, table, row))
}

import { mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"
import { createDatabase } from "./postgres-cluster"

const cleanUps: (() => unknown)[] = []

/** Runs after the current test, latest first. */
export function afterTest(cleanUp: () => unknown) {
  cleanUps.push(cleanUp)
}

afterEach(async () => {
  while (cleanUps.length > 0) await cleanUps.pop()!()
})

export function scratchFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), "server-test-"))
  afterTest(() => rmSync(folder, { recursive: true }))
  return folder
}

export function scratchFile(content: string | Buffer, name = "list.txt"): string {
  const file = path.join(scratchFolder(), name)
  writeFileSync(file, content)
  return file
}

/** The variables that name a new, empty database: PostgreSQL under `test:postgres`. */
export async function scratchDatabase(): Promise<Record<string, string>> {
  const cluster = process.env.TEST_POSTGRES_URL
  return cluster
    ? { DATABASE_URL: await createDatabase(cluster) }
    : { DATA_DIR: scratchFolder() }
}

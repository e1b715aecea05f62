import { gunzipSync, gzipSync } from "node:zlib"
import { z } from "zod"
import type { Tier } from "../../engine"
import type { Database, ReleaseRow } from "../database/schema"

/** How far back a release can be undone. Older files are deleted. */
export const RELEASES_KEPT_PER_TIER = 30

const listsSchema = z.object({
  domains: z.array(z.string()),
  numbers: z.array(z.string()),
})

/** The operator's lists that went into a release, as screened. */
export type Lists = z.infer<typeof listsSchema>

export const NO_LISTS: Lists = { domains: [], numbers: [] }

const newestFirst = (db: Database) =>
  db.selectFrom("releases").selectAll().orderBy("version", "desc")

export function listReleases(db: Database) {
  return newestFirst(db).execute()
}

export function findRelease(db: Database, version: number) {
  return newestFirst(db).where("version", "=", version).executeTakeFirst()
}

export function findLatestRelease(db: Database, tier: Tier, format?: number) {
  const ofTier = newestFirst(db).where("tier", "=", tier).limit(1)
  return (format ? ofTier.where("format", "=", format) : ofTier).executeTakeFirst()
}

export async function findHighestVersion(db: Database): Promise<number> {
  return (await newestFirst(db).limit(1).executeTakeFirst())?.version ?? 0
}

async function readFile(db: Database, version: number, column: "rules" | "lists") {
  const row = await db
    .selectFrom("releaseFiles")
    .select(column)
    .where("version", "=", version)
    .executeTakeFirstOrThrow()
  return row[column]
}

export function readGzippedRules(db: Database, version: number): Promise<Buffer> {
  return readFile(db, version, "rules")
}

export async function readLists(db: Database, version: number): Promise<Lists> {
  const json = gunzipSync(await readFile(db, version, "lists")).toString()
  return listsSchema.parse(JSON.parse(json))
}

export function packFiles(rules: Uint8Array, lists: Lists) {
  return { rules: gzipSync(rules), lists: gzipSync(JSON.stringify(lists), { level: 1 }) }
}

export async function insertRelease(
  db: Database,
  release: ReleaseRow,
  files: ReturnType<typeof packFiles>
) {
  await db.insertInto("releases").values(release).execute()
  await db
    .insertInto("releaseFiles")
    .values({ version: release.version, ...files })
    .execute()

  const kept = db
    .selectFrom("releases")
    .select("version")
    .where("tier", "=", release.tier)
    .orderBy("version", "desc")
    .limit(RELEASES_KEPT_PER_TIER)
  await db
    .deleteFrom("releases")
    .where("tier", "=", release.tier)
    .where("version", "not in", kept)
    .execute()
}

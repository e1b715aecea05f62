import { gunzipSync } from "node:zlib"
import { compileRules, restampRuleFile } from "../../compiler"
import { RULE_FORMAT, type Tier } from "../../engine"
import type { Backend } from "../backend"
import type { ReleaseRow } from "../database/schema"
import { writeAlone } from "../database/write-alone"
import { OperatorError } from "../operator-error"
import { sha256 } from "../sha256"
import type { BaseRules } from "./base-rules"
import { checkRelease } from "./release-check"
import {
  findHighestVersion,
  findRelease,
  insertRelease,
  packFiles,
  readGzippedRules,
  readLists,
  type Lists,
} from "./releases"
import { nextVersion } from "./versions"

export interface Publisher extends Pick<Backend, "db" | "now"> {
  /** The rules that the app ships with, which every other release is held against. */
  bundled: BaseRules
}

/** A release but for its version, which is written inside the file. */
export interface Draft {
  tier: Tier
  lists: Lists
  note: string
  sourcesVersion: number
  sourcesDigest?: string
  build(stamp: { version: number; builtAt: Date }): Uint8Array
}

export function draftRelease(
  tier: Tier,
  { sources, digest }: BaseRules,
  lists: Lists,
  note: string
): Draft {
  return {
    tier,
    lists,
    note,
    sourcesVersion: sources.version,
    sourcesDigest: digest,
    build: (stamp) =>
      compileRules(sources, {
        ...stamp,
        tier,
        listedDomains: lists.domains,
        reportedNumbers: lists.numbers,
      }),
  }
}

/**
 * Builds, checks and stores a draft as the release after `highest`. Building takes too long
 * to hold the write lock, so if another process publishes meanwhile, this stores nothing.
 */
export async function tryToPublish(
  { db, now, bundled }: Publisher,
  { tier, lists, note, sourcesVersion, sourcesDigest, build }: Draft,
  highest: number
): Promise<ReleaseRow | undefined> {
  const builtAt = now()
  const version = nextVersion(builtAt, Math.max(highest, sourcesVersion))
  const bytes = build({ version, builtAt })
  const hasLists = lists.domains.length + lists.numbers.length > 0
  if (hasLists || sourcesDigest !== bundled.digest) checkRelease(bytes, bundled.filter)

  const files = packFiles(bytes, lists)
  const release = {
    version,
    tier,
    format: RULE_FORMAT,
    sha256: sha256(bytes),
    publishedAt: builtAt.toISOString(),
    sourcesVersion,
    domainCount: lists.domains.length,
    numberCount: lists.numbers.length,
    note,
  }
  return writeAlone(db, async (db) => {
    if ((await findHighestVersion(db)) !== highest) return undefined
    await insertRelease(db, release, files)
    if (sourcesDigest) {
      await db
        .insertInto("publishedSources")
        .values({ tier, digest: sourcesDigest })
        .onConflict((conflict) => conflict.doNothing())
        .execute()
    }
    return release
  })
}

export async function publish(publisher: Publisher, draft: Draft): Promise<ReleaseRow> {
  const highest = await findHighestVersion(publisher.db)
  return (await tryToPublish(publisher, draft, highest)) ?? publish(publisher, draft)
}

/** Undoes later releases. Phones never go back a version, so old rules get a new one. */
export async function republish(publisher: Publisher, version: number) {
  const earlier = await findRelease(publisher.db, version)
  if (!earlier) {
    throw new OperatorError(`There is no release ${version}. "releases" lists them.`)
  }
  if (earlier.format !== RULE_FORMAT) {
    throw new OperatorError(
      `Release ${version} has format ${earlier.format}, and this server serves ${RULE_FORMAT}.`
    )
  }
  const bytes = gunzipSync(await readGzippedRules(publisher.db, version))
  return publish(publisher, {
    tier: earlier.tier,
    lists: await readLists(publisher.db, version),
    note: `${version} again`,
    sourcesVersion: earlier.sourcesVersion,
    build: (stamp) => restampRuleFile(bytes, stamp),
  })
}

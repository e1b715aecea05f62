import type { FastifyBaseLogger } from "fastify"
import { RULE_FORMAT, type Tier } from "../../engine"
import type { Backend } from "../backend"
import type { Database } from "../database/schema"
import { rescreenLists } from "../lists/rescreen-lists"
import type { BaseRules } from "./base-rules"
import { draftRelease, tryToPublish } from "./publish"
import { UnfitRelease } from "./release-check"
import {
  findHighestVersion,
  findLatestRelease,
  NO_LISTS,
  readLists,
  type Lists,
} from "./releases"

/**
 * Each set of bundled rules is published once, and never over newer ones. So a restart
 * leaves an undone release undone, and old and new instances can run side by side.
 */
async function isDue(db: Database, tier: Tier, { sources, digest }: BaseRules) {
  const served = await findLatestRelease(db, tier, RULE_FORMAT)
  if (!served) return true
  const published = await db
    .selectFrom("publishedSources")
    .select("digest")
    .where("tier", "=", tier)
    .where("digest", "=", digest)
    .executeTakeFirst()
  return !published && sources.version >= served.sourcesVersion
}

/** Run at start. New bundled rules go out with the lists of the tier's latest release. */
export async function publishBundledRules(
  { db, now }: Pick<Backend, "db" | "now">,
  tier: Tier,
  rules: BaseRules,
  log: Pick<FastifyBaseLogger, "info" | "warn">
): Promise<void> {
  // Read first, so that whatever is published after the reads below fails this attempt.
  const highest = await findHighestVersion(db)
  if (!(await isDue(db, tier, rules))) return
  const latest = await findLatestRelease(db, tier)

  const attempt = (lists: Lists, note: string) =>
    tryToPublish(
      { db, now, bundled: rules },
      draftRelease(tier, rules, lists, note),
      highest
    )

  let release
  if (latest && latest.domainCount + latest.numberCount > 0) {
    const lists = rescreenLists(await readLists(db, latest.version), rules.sources)
    try {
      release = await attempt(lists, `bundled rules, lists of ${latest.version}`)
    } catch (error) {
      if (!(error instanceof UnfitRelease)) throw error
      log.warn(
        `The lists of ${latest.version} do not fit the new bundled rules, which go out ` +
          `without them. Publish the ${tier} tier's lists again. ${error.message}`
      )
      release = await attempt(
        NO_LISTS,
        `bundled rules, WITHOUT lists of ${latest.version}`
      )
    }
  } else {
    release = await attempt(NO_LISTS, "bundled rules")
  }

  if (release) log.info(`Published ${tier} ${release.version}: ${release.note}`)
  else await publishBundledRules({ db, now }, tier, rules, log)
}

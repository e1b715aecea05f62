import { gunzipSync } from "node:zlib"
import { manifestSchema } from "../../contract"
import {
  openFilter,
  readReportedNumbers,
  TEST_TEXT,
  TIERS,
  type Tier,
} from "../../engine"
import { sha256 } from "../sha256"
import { newFamily } from "../test-utils/phone"
import { startTestApi } from "../test-utils/test-api"
import { readBaseRules } from "./base-rules"
import { draftRelease, publish, republish } from "./publish"
import { publishBundledRules } from "./publish-bundled"
import { listReleases, NO_LISTS, RELEASES_KEPT_PER_TIER } from "./releases"
import { nextVersion } from "./versions"

const bundled = readBaseRules()

/** The bundled rules of a later or earlier server. */
function otherRules(step: number, changes = {}) {
  const sources = {
    ...bundled.sources,
    version: bundled.sources.version + step,
    ...changes,
  }
  return { ...bundled, sources, digest: `digest ${step}` }
}

/** A site that one of the project's legitimate texts links to. */
const LEGITIMATE_SITE = "fedex.com"
const SCAM_SITE = "harbor-flowers.com"
const NUMBER = "+12025550143"

async function startWithRules() {
  const server = await startTestApi()
  const publisher = { ...server, bundled }
  const { holder } = await newFamily(server.url)

  async function restart(rules = bundled) {
    for (const tier of TIERS)
      await publishBundledRules(server, tier, rules, server.api.log)
  }
  await restart()

  async function download(tier: Tier) {
    const answer = await holder.get(`/rules/manifest?tier=${tier}`)
    const manifest = manifestSchema.strict().parse(answer.body)
    const bytes = new Uint8Array(gunzipSync((await holder.get(manifest.url)).body))
    expect(sha256(bytes)).toBe(manifest.sha256)
    const filter = openFilter(bytes)
    expect(filter.header).toMatchObject({ tier, version: manifest.version })
    return {
      ...manifest,
      filter,
      junksScamSite: filter.judge(`See https://${SCAM_SITE}/x`).action === "junk",
      labels: [...new BigInt64Array(readReportedNumbers(bytes).slice().buffer)],
    }
  }

  const publishLists = (lists = {}, tier: Tier = "family") =>
    publish(publisher, draftRelease(tier, bundled, { ...NO_LISTS, ...lists }, "test"))
  return { ...server, publisher, holder, restart, download, publishLists }
}

describe("publishing", () => {
  it("starts with the bundled rules in both tiers, under dated versions", async () => {
    const { download } = await startWithRules()
    const [free, family] = [await download("free"), await download("family")]
    expect([free.version, family.version]).toEqual([2030030137, 2030030138])
    for (const { filter } of [free, family]) {
      expect(filter.judge(TEST_TEXT.es).action).toBe("junk")
    }
  })

  it("puts lists in one tier, and carries none into the next release", async () => {
    const { holder, download, publishLists } = await startWithRules()
    await publishLists({ domains: [SCAM_SITE], numbers: [NUMBER] })
    const listed = await download("family")
    expect(listed).toMatchObject({ junksScamSite: true, labels: [12025550143n] })
    expect(await download("free")).toMatchObject({ junksScamSite: false, labels: [] })

    await publishLists()
    expect(await download("family")).toMatchObject({ junksScamSite: false, labels: [] })
    expect(sha256(gunzipSync((await holder.get(listed.url)).body))).toBe(listed.sha256)
  })

  it("refuses a file that junks a legitimate test text, and says which", async () => {
    const { db, publishLists } = await startWithRules()
    await expect(publishLists({ domains: [LEGITIMATE_SITE] })).rejects.toThrow(
      /legitimate test texts.*\n {2}texts\/.*jsonl:\d+.*fedex\.com/i
    )
    expect(await listReleases(db)).toHaveLength(2)
  })

  it("refuses rules that phones would not install", async () => {
    const { publisher } = await startWithRules()
    const rules = bundled.sources.rules.map((rule) => ({ ...rule, weight: 0.01 }))
    const draft = draftRelease("free", otherRules(1, { rules }), NO_LISTS, "test")
    await expect(publish(publisher, draft)).rejects.toThrow(/phones would refuse/)
  })

  it("undoes a bad release with the earlier rules as a new version", async () => {
    const { publisher, download, publishLists } = await startWithRules()
    const good = await publishLists({ numbers: [NUMBER] })
    const bad = await publishLists({ domains: [SCAM_SITE] })
    await republish(publisher, good.version)
    expect(await download("family")).toMatchObject({
      version: bad.version + 1,
      junksScamSite: false,
      labels: [12025550143n],
    })
    await expect(republish(publisher, 12)).rejects.toThrow(/no release 12/)
  })

  it("gives releases made at once a version each", async () => {
    const { publishLists } = await startWithRules()
    const releases = await Promise.all(TIERS.map((tier) => publishLists({}, tier)))
    expect(new Set(releases.map(({ version }) => version)).size).toBe(2)
  })

  it("keeps the latest releases of each tier", async () => {
    const { db, download, publishLists } = await startWithRules()
    for (let count = 0; count < RELEASES_KEPT_PER_TIER; count++) await publishLists()
    const files = await db.selectFrom("releaseFiles").select("version").execute()
    expect(files).toHaveLength(RELEASES_KEPT_PER_TIER + 1)
    expect((await download("free")).version).toBe(2030030137)
  })

  it("reuses no version after this morning's backup is restored", () => {
    const morning = nextVersion(new Date("2027-01-06T00:05:00Z"), 0)
    const lost = nextVersion(new Date("2027-01-06T13:00:00Z"), morning)
    expect(morning).toBe(2027010601)
    expect(nextVersion(new Date("2027-01-06T14:00:00Z"), morning)).toBeGreaterThan(lost)
    expect(nextVersion(new Date("2026-01-01T00:00:00Z"), lost)).toBe(lost + 1)
  })
})

describe("a restart", () => {
  it("with the same or older bundled rules publishes nothing", async () => {
    const { db, restart } = await startWithRules()
    await restart()
    await restart(otherRules(-1))
    expect(await listReleases(db)).toHaveLength(2)
  })

  it("with newer ones publishes them once, with the operator's lists", async () => {
    const { db, restart, download, publishLists } = await startWithRules()
    await publishLists({ domains: [SCAM_SITE], numbers: [NUMBER] })
    await Promise.all([restart(otherRules(1)), restart(otherRules(1))])

    const steps = (await listReleases(db)).map(
      ({ sourcesVersion }) => sourcesVersion - bundled.sources.version
    )
    expect(steps).toEqual([1, 1, 0, 0, 0])
    expect(await download("family")).toMatchObject({
      junksScamSite: true,
      labels: [12025550143n],
    })
  })

  it("unlists what the newer rules know as an organisation's own", async () => {
    const { restart, download, publishLists } = await startWithRules()
    await publishLists({ domains: [SCAM_SITE], numbers: [NUMBER] })
    const [first, ...rest] = bundled.sources.organisations
    const owner = { ...first, domains: [...first.domains, SCAM_SITE], numbers: [NUMBER] }
    await restart(otherRules(1, { organisations: [owner, ...rest] }))
    expect(await download("family")).toMatchObject({ junksScamSite: false, labels: [] })
  })

  it("warns if it has to leave the lists out", async () => {
    const { db, log, publisher, restart } = await startWithRules()
    const lists = { ...NO_LISTS, domains: [LEGITIMATE_SITE] }
    const draft = { ...draftRelease("family", bundled, NO_LISTS, "test"), lists }
    const { version } = await publish(publisher, draft)
    const organisations = bundled.sources.organisations.filter(
      ({ domains }) => !domains.includes(LEGITIMATE_SITE)
    )
    await restart(otherRules(1, { organisations }))

    expect(log.join("")).toContain(`The lists of ${version} do not fit`)
    expect((await listReleases(db))[0]).toMatchObject({
      domainCount: 0,
      note: `bundled rules, WITHOUT lists of ${version}`,
    })
  })

  it("leaves an undone release undone", async () => {
    const { publisher, restart, download } = await startWithRules()
    const before = await download("free")
    await restart(otherRules(1))
    const { version } = await republish(publisher, before.version)
    await restart(otherRules(1))
    expect((await download("free")).version).toBe(version)
  })

  it("serves a new format, though the same sources went out in an old one", async () => {
    const { db, restart, download } = await startWithRules()
    await db.updateTable("releases").set({ format: -1 }).execute()
    await restart()
    expect((await download("free")).version).toBe(2030030139)
  })
})

import type { Kysely } from "kysely"
import type { Period, ScamAlert } from "../../contract"
import type { Tier } from "../../engine"

/** Stored as `Date.toISOString()` text, which sorts by time in both databases. */
type Instant = string

/** The SHA-256 of an install id. The id itself is a credential, and is never stored. */
export type InstallHash = string & { readonly brand: "InstallHash" }

export interface FamilyRow {
  id: string
  period: Period
  expiresAt: Instant
  /** The receipt that set `expiresAt`, as JSON, to ask the store about its renewal. */
  receipt: string
  renewalCheckedAt: Instant | null
  code: string | null
}

export interface MemberRow {
  installHash: InstallHash
  familyId: string
  deviceId: string
  nickname: string
  joinedAt: Instant
  joinedWithCode: string
}

export interface ReleaseRow {
  version: number
  tier: Tier
  format: number
  sha256: string
  publishedAt: Instant
  sourcesVersion: number
  domainCount: number
  numberCount: number
  note: string
}

export interface Tables {
  writeLock: { id: number }
  families: FamilyRow
  purchases: { id: string; familyId: string }
  holders: { installHash: InstallHash; familyId: string; seenAt: Instant }
  members: MemberRow
  removedMembers: { familyId: string; installHash: InstallHash }
  failedJoins: { caller: string; count: number; resetsAt: Instant }
  releases: ReleaseRow
  /** Both gzipped. Apart from `releases`, so that a manifest never reads past them. */
  releaseFiles: { version: number; rules: Buffer; lists: Buffer }
  publishedSources: { tier: Tier; digest: string }
  alerts: ScamAlert
}

/** A connection pool, or one transaction on it. */
export type Database = Kysely<Tables>

import { MAX_ALERTS, type ScamAlert } from "../../contract"
import type { Database } from "../database/schema"
import { writeAlone } from "../database/write-alone"

export type NewAlert = Omit<ScamAlert, "publishedAt">

export function listAlerts(db: Database, since?: Date): Promise<ScamAlert[]> {
  return db
    .selectFrom("alerts")
    .selectAll()
    .where("publishedAt", ">", since?.toISOString() ?? "")
    .orderBy("weekOf", "desc")
    .orderBy("publishedAt", "desc")
    .limit(MAX_ALERTS)
    .execute()
}

/** Adds an alert, or corrects the one with the same id. */
export function saveAlert(database: Database, alert: NewAlert, now: Date) {
  return writeAlone(database, async (db) => {
    const earlier = await db
      .selectFrom("alerts")
      .selectAll()
      .where("id", "=", alert.id)
      .executeTakeFirst()
    const fields = Object.keys(alert) as (keyof NewAlert)[]
    if (earlier && fields.every((field) => earlier[field] === alert[field])) {
      return "unchanged"
    }

    // Phones ask for what came after the last one they saw, so this must always rise,
    // even if this machine's clock is behind the one that added the last alert.
    const { latest } = await db
      .selectFrom("alerts")
      .select(({ fn }) => fn.max<string | null>("publishedAt").as("latest"))
      .executeTakeFirstOrThrow()
    const earliest = latest ? Date.parse(latest) + 1 : 0
    const publishedAt = new Date(Math.max(now.getTime(), earliest)).toISOString()

    const row = { ...alert, publishedAt }
    await db
      .insertInto("alerts")
      .values(row)
      .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
      .execute()
    return earlier ? "corrected" : "added"
  })
}

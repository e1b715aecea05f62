import { lightFormat } from "date-fns/lightFormat"
import { parseISO } from "date-fns/parseISO"
import { z } from "zod"
import { scamAlertSchema, type ScamAlert } from "../../contract"
import { inTransaction, putRow, readRow, readRows } from "../database/rows"

const wallClock = (time: Date) => lightFormat(time, "yyyy-MM-dd'T'HH:mm")

export const readAlerts = () =>
  readRows(
    scamAlertSchema,
    "SELECT * FROM scam_alerts ORDER BY weekOf DESC, publishedAt DESC"
  )

/** With the reminder that they call for, so that neither is ever stored alone. */
export const writeAlerts = (alerts: ScamAlert[], reminder: Date | null) =>
  inTransaction(async (database) => {
    for (const alert of alerts) await putRow(database, "scam_alerts", alert)
    if (reminder) {
      await putRow(database, "alert_reminders", { localTime: wallClock(reminder) })
    }
  })

export async function readNextReminder(now: Date): Promise<Date | null> {
  const row = await readRow(
    z.object({ localTime: z.string() }),
    "SELECT localTime FROM alert_reminders WHERE localTime > ? ORDER BY localTime LIMIT 1",
    wallClock(now)
  )
  return row && parseISO(row.localTime)
}

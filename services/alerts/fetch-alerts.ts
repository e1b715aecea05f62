import { compareDesc } from "date-fns/compareDesc"
import { backend } from "../api/backend"
import { readAlerts, writeAlerts } from "./alert-records"
import { mondayMorningAfter } from "./notification-time"

/** Stores what was published since the last fetch. Resolves to how many are new. */
export async function fetchAlerts(): Promise<number> {
  const stored = await readAlerts()
  const [since] = stored.map((alert) => alert.publishedAt).sort(compareDesc)
  const received = await backend.alerts(since)

  // A correction comes under an id that is already known, and is no news.
  const known = new Set(stored.map((alert) => alert.id))
  const news = received.filter((alert) => !known.has(alert.id)).length
  await writeAlerts(received, news > 0 ? mondayMorningAfter(new Date()) : null)
  return news
}

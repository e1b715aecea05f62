import type { Settings } from "../types/settings"
import { fetchAlerts } from "./alerts/fetch-alerts"
import { syncReminder } from "./alerts/reminder"
import { syncCallLabels } from "./call-labels/sync-call-labels"
import { refreshEntitlement } from "./plan/entitlement"
import { readPlanState } from "./plan/plan-state"
import { updateRules } from "./updates/update-rules"

/**
 * All that a launch brings up to date, for when no screen is open. Each step runs whatever
 * became of the earlier ones, so that a lapsed plan ends offline too. Resolves to whether
 * all succeeded.
 */
export async function refreshInBackground({ wifiOnly, alertsEnabled }: Settings) {
  const steps = [
    refreshEntitlement,
    async () => (await readPlanState()).plan === "family" && fetchAlerts(),
    () => syncReminder(alertsEnabled),
    // The long steps come last, since iOS may end the task at any moment.
    () => updateRules({ wifiOnly }),
    syncCallLabels,
  ]
  let succeeded = true
  for (const step of steps) await step().catch(() => (succeeded = false))
  return succeeded
}

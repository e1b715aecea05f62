import { useQuery } from "@tanstack/react-query"
import { notifications } from "../services/notifications"
import { openSystemSettings } from "../services/system-apps"
import { saveSettings } from "../stores/settings-store"
import { queryClient } from "./query-client"
import { useSettings } from "./use-settings"
import { useTask } from "./use-task"

/** The weekly alert's switch. It is on only while iOS permits notifications too. */
export function useAlertNotifications() {
  const { alertsEnabled } = useSettings()
  const permitted = useQuery(
    { queryKey: ["stored", "notifications"], queryFn: notifications.isPermitted },
    queryClient
  ).data
  const change = useTask(async (on: boolean) => {
    if (on) await notifications.requestPermission()
    // Kept even after a refusal, so that allowing it in iOS's Settings is all that is left.
    await saveSettings({ alertsEnabled: on })
  })
  return {
    on: alertsEnabled && permitted !== false,
    refused: change.isSuccess && change.variables && permitted === false,
    set: change.mutate,
    error: change.error,
    openSettings: openSystemSettings,
  }
}

import { useQuery } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"
import { openCallDirectorySettings } from "../services/call-directory"
import { readLabelStatus } from "../services/call-labels/label-status"
import { deviceLanguage } from "../services/device-locale"
import { queryClient } from "./query-client"
import { useIosSteps, useIosVersion } from "./use-setup"
import { useTask } from "./use-task"

export const useCallLabels = () =>
  useQuery({ queryKey: ["stored", "labels"], queryFn: readLabelStatus }, queryClient).data

export const useOpenCallSettings = () => useTask(openCallDirectorySettings)

const FIRST_IOS_WITH_APPS_PAGE = 18
const STEPS = ["settings", "apps", "phone", "blocking", "turnOn"] as const

/** The way to the switch on this iPhone, with iOS's labels in the phone's own language. */
export function useCallLabelSteps(): string[] {
  const { t } = useTranslation("family")
  const hasAppsPage = useIosVersion() >= FIRST_IOS_WITH_APPS_PAGE
  const labels = {
    ...useIosSteps().labels,
    ...t("calls.ios", { lng: deviceLanguage(), returnObjects: true }),
  }
  return STEPS.filter((step) => step !== "apps" || hasAppsPage).map((step) =>
    t(`calls.steps.${step}`, labels)
  )
}

import { saveSettings, settingsStore } from "../stores/settings-store"
import { useAction } from "./use-action"
import { useStore } from "./use-store"

export const useSettings = () => useStore(settingsStore).settings

export const useSaveSettings = () => useAction(saveSettings)

import "expo-router/entry"
import { refreshInBackground } from "./services/background-refresh"
import { runInBackground } from "./services/background-task"
import { loadSettings } from "./stores/settings-store"

void runInBackground(async () => refreshInBackground(await loadSettings()))

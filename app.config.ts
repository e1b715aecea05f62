import type { ExpoConfig } from "expo/config"
import { version } from "./package.json"

const config: ExpoConfig = {
  name: "SMS Scam Filter",
  slug: "sms-scam-filter",
  scheme: "smsscamfilter",
  version,
  platforms: ["ios", "web"],
  userInterfaceStyle: "automatic",
  web: { bundler: "metro", output: "single" },
  plugins: ["expo-router"],
  experiments: { typedRoutes: true },
}

export default config

export const APP_LANGUAGES = ["en", "es"] as const
export const REGIONS = ["US", "UK"] as const

export type AppLanguage = (typeof APP_LANGUAGES)[number]
export type Region = (typeof REGIONS)[number]

/** The install id belongs to the settings too, but is a secret: see `services/secrets`. */
export interface Settings {
  language: AppLanguage
  wifiOnly: boolean
  alertsEnabled: boolean
  onboardingDone: boolean
  /** Null until she picks one, on a phone set to any other country. */
  region: Region | null
}

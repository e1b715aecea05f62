export const CACHE_CONTROL = {
  /** The default: most answers depend on who asks. */
  private: "private, no-store",
  /** A proxy may keep it a minute, but "Update rules now" never reads the phone's copy. */
  freeManifest: "public, max-age=0, s-maxage=60",
  freeRuleFile: "public, max-age=31536000, immutable",
} as const

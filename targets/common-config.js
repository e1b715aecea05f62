const APP_GROUPS = "com.apple.security.application-groups"

/** Unless told, @bacons/apple-targets builds an extension for iOS 18 with no app group. */
module.exports = (config) => ({
  displayName: config.name,
  deploymentTarget: "16.4",
  entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
})

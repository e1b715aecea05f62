const { withXcodeProject } = require("expo/config-plugins")

/**
 * Defines APP_GROUP for the whole Xcode project. Each extension's Info.plist refers to it,
 * which keeps the group's id out of the Swift sources.
 */
module.exports = (config, { appGroup }) =>
  withXcodeProject(config, (mod) => {
    mod.modResults.addBuildProperty("APP_GROUP", `"${appGroup}"`)
    return mod
  })

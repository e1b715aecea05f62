const commonConfig = require("../common-config")

module.exports = (config) => ({
  ...commonConfig(config),
  type: "call-directory",
  name: "CallDirectory",
  // modules/call-directory finds the extension by this ending.
  bundleIdentifier: ".call-directory",
})

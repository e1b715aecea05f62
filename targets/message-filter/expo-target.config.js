const commonConfig = require("../common-config")

module.exports = (config) => ({
  ...commonConfig(config),
  type: "message-filter",
  name: "MessageFilter",
  bundleIdentifier: ".message-filter",
  frameworks: ["JavaScriptCore"],
})

const { withEntitlementsPlist } = require("expo/config-plugins")

/** expo-notifications asks for the push entitlement, but the weekly alert is local. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"]
    return mod
  })

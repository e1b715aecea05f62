const { copyFileSync } = require("node:fs")
const { join } = require("node:path")
const { withDangerousMod } = require("expo/config-plugins")

/** Builds the engine and the rules into the filter's folder, so that no build lacks them. */
module.exports = (config) =>
  withDangerousMod(config, [
    "ios",
    (mod) => {
      const root = mod.modRequest.projectRoot
      require("../scripts/build").build()
      for (const name of ["engine.js", "rules.bin"]) {
        copyFileSync(
          join(root, "generated", name),
          join(root, "targets/message-filter", name)
        )
      }
      return mod
    },
  ])

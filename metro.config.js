const { getDefaultConfig } = require("expo/metro-config")

const config = getDefaultConfig(__dirname)
// wasm: SQLite and the QR scanner in the web preview. bin: the bundled rule file.
config.resolver.assetExts.push("wasm", "bin")

module.exports = config

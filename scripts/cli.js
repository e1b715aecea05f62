// `npm run cli`: checks the build and runs it in one process, to start Node only once.
require("./build").buildOrExit()
require("../generated/cli.js")

// `npm run test:postgres`: the server's tests again, on a cluster of their own.
import { runCLI } from "jest"
import { startCluster } from "./postgres-cluster"

const { testTimeout, projects } = require("../../jest.config")

const config = {
  ...projects[0],
  testTimeout,
  displayName: "postgres",
  testMatch: ["<rootDir>/server/**/*.test.ts"],
  // The lists and settings touch no database.
  testPathIgnorePatterns: ["/node_modules/", "/lists/", "settings", "sqlite"],
  // Without jest's summary, so that the totals are printed once.
  reporters: ["<rootDir>/node_modules/@jest/reporters/build/DefaultReporter.js"],
}

async function main() {
  const cluster = await startCluster()
  process.env.TEST_POSTGRES_URL = cluster.url
  const { results } = await runCLI(
    {
      $0: "jest",
      _: process.argv.slice(2),
      config: JSON.stringify(config),
      maxWorkers: 2,
    },
    [process.cwd()]
  ).finally(cluster.remove)

  const failed = results.numFailedTests + results.numRuntimeErrorTestSuites
  console.log(`${results.numPassedTests} passed, ${failed} failed`)
  process.exitCode = results.success ? 0 : 1
}

main()

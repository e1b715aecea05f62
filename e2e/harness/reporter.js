/** A line for each flow as it ends, then the totals. */
module.exports = class Reporter {
  onTestCaseResult(_file, { status, fullName, duration }) {
    const mark = status === "passed" ? "ok  " : "FAIL"
    console.log(`${mark} ${fullName} (${Math.round(duration / 1000)} s)`)
  }

  onTestResult(_file, { failureMessage, console: logs = [] }) {
    for (const { message } of logs) console.log(message)
    if (failureMessage) console.log(failureMessage)
  }

  onRunComplete(_contexts, results) {
    const failed = results.numFailedTests + results.numRuntimeErrorTestSuites
    console.log(`${results.numPassedTests} passed, ${failed} failed`)
  }
}

import { setTimeout as sleep } from "node:timers/promises"
import { startFakeServer } from "../test-utils/fake-server"
import { TIMEOUT_MS } from "./client"
import { downloadRuleFile } from "./download"

it("gives up on a download that stalls, but not on one that is only slow", async () => {
  const server = await startFakeServer()
  server.routes["/rules/1"] = () => {}
  server.routes["/rules/2"] = (response) => response.write("a")
  server.routes["/rules/3"] = async (response) => {
    for (const letter of "abcd") {
      response.write(letter)
      await sleep(TIMEOUT_MS * 0.3)
    }
    response.end()
  }

  const [silent, stalled, slow] = await Promise.allSettled(
    [1, 2, 3].map((version) =>
      downloadRuleFile({ url: `/rules/${version}`, tier: "free" })
    )
  )
  server.close()
  expect([silent.reason.kind, stalled.reason.kind]).toEqual(["offline", "offline"])
  expect(Buffer.from(slow.value).toString()).toBe("abcd")
})

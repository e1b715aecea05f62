import { BUNDLED_VERSION, json, startFakeServer } from "../test-utils/fake-server"
import { newPhone, setClock } from "../test-utils/phone"

const FREE = BUNDLED_VERSION + 20
const FAMILY = BUNDLED_VERSION + 10

let server, phone

beforeEach(async () => {
  setClock("2027-03-01T12:00:00Z")
  server = await startFakeServer()
  phone = newPhone()
  server.offer({ version: FREE })
  await phone.update()
})
afterEach(() => server.close())

function updateAt(time, options) {
  setClock(time)
  return phone.update(options)
}

async function joinFamily() {
  server.grantFamily("2028-01-01T00:00:00.000Z")
  server.offer({ version: FAMILY, tier: "family" })
  await phone.refreshEntitlement()
}

it("checks Free every 30 days, and whenever asked", async () => {
  expect(await updateAt("2027-03-31T11:59:00Z")).toBe("not-due")
  expect(await updateAt("2027-03-31T12:00:00Z")).toBe("current")
  expect(await updateAt("2027-03-31T12:01:00Z")).toBe("not-due")
  expect(await phone.update({ force: true })).toBe("current")
})

it("installs a new tier at once, even under a lower number, then checks daily", async () => {
  await joinFamily()
  expect(await phone.update()).toBe("installed")
  expect((await phone.filter()).header).toMatchObject({ tier: "family", version: FAMILY })
  expect(await updateAt("2027-03-02T11:59:00Z")).toBe("not-due")
  expect(await updateAt("2027-03-02T12:00:00Z")).toBe("current")
})

it("keeps the free download in use until the Family rules arrive", async () => {
  await joinFamily()
  server.cutOff()
  await expect(phone.update()).rejects.toMatchObject({ kind: "offline" })
  expect((await phone.filter()).header.version).toBe(FREE)
})

it("checks at once after an app update", async () => {
  phone.deviceInfo.getVersion.mockReturnValue("2.0.0")
  expect(await phone.update()).toBe("current")
  expect(await phone.update()).toBe("not-due")
})

it("checks at once when the last check is dated in the future", async () => {
  expect(await updateAt("2027-03-01T11:00:00Z")).toBe("current")
})

it("tries again at the next launch after a failed check", async () => {
  server.cutOff()
  await expect(updateAt("2027-04-01T12:00:00Z")).rejects.toThrow("offline")
  server.offer({ version: FREE + 1 })
  expect(await phone.update()).toBe("installed")
})

it("sends nothing over mobile data while Wi-Fi only is on, even when asked", async () => {
  server.offer({ version: FREE + 1 })
  server.requests.length = 0
  phone.connectBy("cellular")
  await expect(phone.update({ wifiOnly: true, force: true })).rejects.toMatchObject({
    kind: "waitingForWifi",
  })
  expect(server.requests).toEqual([])

  phone.connectBy("wifi")
  expect(await phone.update({ wifiOnly: true, force: true })).toBe("installed")
})

it("is overdue after more than 30 days with no successful check", async () => {
  setClock("2027-03-31T12:00:00Z")
  expect((await phone.readRuleStatus()).overdue).toBe(false)
  setClock("2027-03-31T12:01:00Z")
  expect((await phone.readRuleStatus()).overdue).toBe(true)
  await phone.update()
  expect((await phone.readRuleStatus()).overdue).toBe(false)
})

it("asks for an app update until there is one, or the format is served again", async () => {
  const needsAppUpdate = async () => (await phone.readRuleStatus()).needsAppUpdate
  server.routes["/rules/manifest"] = json({ error: "format_not_served" }, 410)
  await expect(phone.update({ force: true })).rejects.toThrow("needsAppUpdate")
  expect(await needsAppUpdate()).toBe(true)

  phone.deviceInfo.getVersion.mockReturnValueOnce("2.0.0")
  expect(await needsAppUpdate()).toBe(false)

  server.offer({ version: FREE })
  await phone.update({ force: true })
  expect(await needsAppUpdate()).toBe(false)
})

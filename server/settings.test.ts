import { readSettings } from "./settings"

it("is safe by default, and when a variable is left empty", () => {
  for (const environment of [{}, { HOST: "", PORT: " ", ALLOW_LOCAL_PURCHASES: "" }]) {
    const settings = readSettings(environment)
    expect(settings).toMatchObject({
      HOST: "127.0.0.1",
      PORT: 8080,
      ALLOW_LOCAL_PURCHASES: false,
    })
    expect(settings.TRUST_PROXY).toBeUndefined()
  }
  expect(readSettings({ ALLOW_LOCAL_PURCHASES: "false" }).ALLOW_LOCAL_PURCHASES).toBe(
    false
  )
})

it.each([
  ["PORT", "http"],
  ["PORT", "70000"],
  ["DATABASE_URL", "mysql://localhost/db"],
  ["ALLOW_LOCAL_PURCHASES", "maybe"],
  ["TRUST_PROXY", "true"],
  ["TRUST_PROXY", "loopback, 0.0.0.0/0"],
  ["REQUESTS_PER_MINUTE", "0"],
])("names %s when it is %s", (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name}: `))
})

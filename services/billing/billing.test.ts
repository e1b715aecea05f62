import { localBilling, simulate } from "./local-billing"

it("says that the store is unavailable in a release build for the phone", async () => {
  const development = jest.replaceProperty(globalThis, "__DEV__", false)
  const { billing, BILLING_IS_LOCAL } = require(".")
  development.restore()

  expect(BILLING_IS_LOCAL).toBe(false)
  for (const call of ["getProducts", "purchase", "restore"]) {
    await expect(billing[call]("family.yearly")).rejects.toMatchObject({
      kind: "unavailable",
    })
  }
})

it("offers a monthly and a yearly plan at fixed prices", async () => {
  expect(await localBilling.getProducts()).toEqual([
    { id: "family.monthly", period: "monthly", price: "$2.99" },
    { id: "family.yearly", period: "yearly", price: "$24.99" },
  ])
})

it.each(["", "hello", "{}"])("refuses %j as a store account", async (text) => {
  await expect(simulate.importAccount(text)).rejects.toThrow("notAnAccount")
})

import { iosSteps } from "./ios-steps"

it.each([
  [16, "settings messages unknownAndSpam filterUnknown", "junk"],
  [17, "settings messages unknownAndSpam filterUnknown", "junk"],
  [18, "settings apps messages unknownAndSpam filterUnknown", "junk"],
  [26, "settings apps messages screenUnknown notifications", "spam"],
  [27, "settings apps messages screenUnknown notifications", "spam"],
])("on iOS %d goes through %s, and names the %s folder", (version, way, folder) => {
  const steps = iosSteps(version)
  expect(steps.approach.map(({ id }) => id).join(" ")).toBe(way)
  expect(steps.folder).toBe(folder)
})

it.each([
  [17, "settings phone blocking labelCalls"],
  [18, "settings apps phone blocking labelCalls"],
  [26, "settings apps phone blocking labelCalls"],
])("on iOS %d turns on call labels through %s", (version, way) => {
  expect(
    iosSteps(version)
      .callLabels.map(({ id }) => id)
      .join(" ")
  ).toBe(way)
})

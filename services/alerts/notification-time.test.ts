import { execFileSync } from "node:child_process"
import { mondayMorningAfter } from "./notification-time"

it.each([
  ["2027-03-01T09:59", "2027-03-01T10:00"],
  ["2027-03-01T10:00", "2027-03-08T10:00"],
  ["2027-03-02T08:00", "2027-03-08T10:00"],
  ["2027-03-07T23:59", "2027-03-08T10:00"],
  ["2027-12-28T12:00", "2028-01-03T10:00"],
])("follows %s with %s", (time, expected) => {
  expect(mondayMorningAfter(new Date(time))).toEqual(new Date(expected))
})

// A process reads its time zone once, so each zone needs a process of its own.
it.each([
  ["America/New_York", "2027-03-13T12:00", "2027-03-15T14:00:00.000Z"],
  ["America/New_York", "2027-11-06T12:00", "2027-11-08T15:00:00.000Z"],
  ["Europe/London", "2027-03-27T12:00", "2027-03-29T09:00:00.000Z"],
])("keeps to 10:00 across the clock change in %s after %s", (TZ, time, expected) => {
  const script = `require("./notification-time.ts").mondayMorningAfter(new Date("${time}")).toJSON()`
  const printed = execFileSync(process.execPath, ["-r", "tsx/cjs", "-p", script], {
    cwd: __dirname,
    env: { ...process.env, TZ },
  })
  expect(String(printed).trim()).toBe(expected)
})

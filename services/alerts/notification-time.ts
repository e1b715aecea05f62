import { isBefore } from "date-fns/isBefore"
import { isMonday } from "date-fns/isMonday"
import { nextMonday } from "date-fns/nextMonday"
import { set } from "date-fns/set"

const TEN_O_CLOCK = { hours: 10, minutes: 0, seconds: 0, milliseconds: 0 }

/** The first Monday at 10:00 after `time`, on the wall clock of the phone's time zone. */
export function mondayMorningAfter(time: Date): Date {
  const tenToday = set(time, TEN_O_CLOCK)
  return isMonday(time) && isBefore(time, tenToday) ? tenToday : nextMonday(tenToday)
}

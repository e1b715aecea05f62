import type { Reason } from "../../engine"
import { type Report, wasCutShort, wordsOf } from "./report"
import { jsonString } from "./visible"

// The JSON is put together by hand: stringifying a record cost 2.4 µs a text, about as
// much as judging it. What a reason says of its rule is worded once.
const ruleFields = new Map<string, string>()

function describeReason(reason: Reason, text: string): string {
  const { ruleId, weight, cause } = reason
  let fields = ruleFields.get(ruleId)
  if (fields === undefined) {
    fields = [
      `"ruleId":${jsonString(ruleId)}`,
      `"weight":${weight}`,
      `"cause":"${cause}"`,
    ].join()
    ruleFields.set(ruleId, fields)
  }
  return `{${fields},"words":${jsonList(wordsOf(reason, text), jsonString)}}`
}

function jsonList<Item>(items: Item[], describe: (item: Item) => string): string {
  let list = ""
  for (const item of items) list += list ? `,${describe(item)}` : describe(item)
  return `[${list}]`
}

export const jsonReport: Report = {
  verdict({ action, score, category, reasons }, text) {
    const list = jsonList(reasons, (reason) => describeReason(reason, text))
    const truncated = wasCutShort(text) ? ',"truncated":true' : ""
    return `{"action":"${action}","score":${score},"category":"${category}","reasons":${list}${truncated}}\n`
  },
  // A bad line keeps its place, so that the nth answer belongs to the nth text.
  badLine: ({ number, problem }) =>
    `${JSON.stringify({ error: problem, line: number })}\n`,
  totals: () => "",
}

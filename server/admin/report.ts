import type { ReleaseRow } from "../database/schema"
import { printable, type ScreenedList } from "../lists/skipped"

const count = (number: number) => number.toLocaleString("en-US")

export function describeList(title: string, { taken, skipped }: ScreenedList): string {
  const reasons = [...skipped.reasons].sort(([, a], [, b]) => b.count - a.count)
  const lines = reasons.flatMap(([reason, tally]) => [
    `  skipped ${count(tally.count)}: ${reason}`,
    ...tally.examples.map((example) => `      ${printable(example)}`),
  ])
  return [`${title}: took ${count(taken.length)}`, ...lines].join("\n")
}

export function describeRelease(release: ReleaseRow): string {
  const { tier, version, sourcesVersion, domainCount, numberCount, note } = release
  return (
    `${tier} ${version} (${note}): rules ${sourcesVersion}, ` +
    `${count(domainCount)} domains, ${count(numberCount)} numbers`
  )
}

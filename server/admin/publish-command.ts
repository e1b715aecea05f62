import type { CountryCode } from "libphonenumber-js"
import { existsSync } from "node:fs"
import path from "node:path"
import type { Tier } from "../../engine"
import type { Backend } from "../backend"
import { readDomainList } from "../lists/domain-list"
import { readNumberList } from "../lists/number-list"
import type { ScreenedList } from "../lists/skipped"
import { OperatorError } from "../operator-error"
import { readBaseRules } from "../releases/base-rules"
import { draftRelease, publish } from "../releases/publish"
import { checkRelease } from "../releases/release-check"
import { describeList, describeRelease } from "./report"

export interface PublishOptions {
  tier: Tier
  rules?: string
  domains?: string[]
  popular?: string[]
  numbers?: string[]
  region?: CountryCode
  minComplaints?: number
  dryRun?: boolean
}

/** The release holds the lists named here, and nothing from any earlier one. */
export async function runPublish(
  { db, now }: Pick<Backend, "db" | "now">,
  { tier, domains, popular, numbers, ...options }: PublishOptions,
  print: (text: string) => void
) {
  if (domains && !popular) {
    throw new OperatorError(
      "--domains needs --popular FILE, a list of well-known sites such as the Majestic " +
        "or Tranco top 10,000. Scam lists do hold such sites by mistake."
    )
  }
  if (numbers && tier === "free") {
    throw new OperatorError("--numbers is for --tier family: Free has no call labels.")
  }

  if (options.rules && !existsSync(path.join(options.rules, "version.txt"))) {
    throw new OperatorError(
      `--rules needs a folder like rules/, and ${options.rules} is not.`
    )
  }

  const bundled = readBaseRules()
  const rules = options.rules ? readBaseRules(options.rules) : bundled
  const report = (title: string, list: ScreenedList) => {
    print(describeList(title, list))
    return list.taken
  }
  const lists = {
    domains:
      domains && popular
        ? report("Domains", readDomainList(domains, popular, rules.sources))
        : [],
    numbers: numbers
      ? report("Numbers", readNumberList(numbers, rules.sources, options))
      : [],
  }

  const draft = draftRelease(tier, rules, lists, "by command")
  if (options.dryRun) {
    const bytes = draft.build({ version: rules.sources.version, builtAt: now() })
    checkRelease(bytes, bundled.filter)
    print("The file passes its checks. Nothing was published.")
  } else {
    const release = await publish({ db, now, bundled }, draft)
    print(`Published ${describeRelease(release)}`)
  }
}

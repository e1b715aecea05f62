import type { RuleSources } from "../../compiler"
import type { Lists } from "../releases/releases"
import { numbersOfOrganisations } from "./number-list"
import { protectHosts } from "./protected-hosts"

/** Takes out of published lists whatever newer rule sources have come to protect. */
export function rescreenLists({ domains, numbers }: Lists, sources: RuleSources): Lists {
  const whyProtected = protectHosts(sources, [])
  const ownNumbers = numbersOfOrganisations(sources)
  return {
    domains: domains.filter((host) => !whyProtected(host)),
    numbers: numbers.filter((number) => !ownNumbers.has(number)),
  }
}

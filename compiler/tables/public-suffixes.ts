// tldts has no call that lists its rules, so this walks its trie. Its version is pinned, and
// a test holds the engine's answers to those of tldts's public call.
import * as trie from "tldts/dist/cjs/src/data/trie"

const PRIVATE = 2

export interface SuffixRule {
  /** Such as "co.uk" or "*.ck". */
  suffix: string
  /** Submitted by a firm that gives out its subdomains, such as "netlify.app". */
  isPrivate: boolean
}

export function publicSuffixes(): { rules: SuffixRule[]; exceptions: SuffixRule[] } {
  let offset = 0
  const labels = Array.from(trie.edgeLength, (length) =>
    trie.labelText.slice(offset, (offset += length))
  )

  function below(node: number, path: string[]): SuffixRule[] {
    const flags = trie.nodeFlags[node]
    const found = flags ? [{ suffix: path.join("."), isPrivate: flags === PRIVATE }] : []
    for (let edge = trie.edgeStart[node]; edge < trie.edgeStart[node + 1]; edge++) {
      found.push(...below(trie.edgeChild[edge], [labels[edge], ...path]))
    }
    return found
  }
  return { rules: below(trie.rulesRoot, []), exceptions: below(trie.exceptionsRoot, []) }
}

// The entry of generated/engine.js, which targets/message-filter/Engine.swift runs in
// a bare JavaScriptCore context. Swift sees only the global that is set here.
import { MAX_TEXT_LENGTH, openFilter, type Filter } from "./index"
import { supersedes } from "./supersedes"

function openIfReadable(rules: Uint8Array | null): Filter | null {
  try {
    return rules && openFilter(rules)
  } catch {
    return null
  }
}

/** Returns the function that judges a text, or null if neither file can be read. */
function open(bundledRules: Uint8Array | null, downloadedRules: Uint8Array | null) {
  const bundled = openIfReadable(bundledRules)
  const download = openIfReadable(downloadedRules)
  const isOutdated = bundled && download && supersedes(bundled.header, download.header)
  const filter = isOutdated ? bundled : (download ?? bundled)
  if (!filter) return null

  return (text: string | null, sender: string | null) => {
    const { action, score } = filter.judge(text, sender)
    return { isJunk: action === "junk", score }
  }
}

Object.assign(globalThis, { scamFilter: { open, maxTextLength: MAX_TEXT_LENGTH } })

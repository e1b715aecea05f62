import { domainToASCII } from "node:url"
import { parse } from "tldts"
import type { ListKind } from "./list-file"

export const HOSTS_FILE_ADDRESS = /^(0\.0\.0\.0|127\.0\.0\.1|::1?)\s+/
const DEFANGED_DOT = /[[({](\.|dot)[\])}]/gi
/** The host in `hxxps://host:8080/path`, `||host^`, `*.host` and `host.` alike. */
const HOST_IN_ENTRY =
  /^(?:[a-z]+(?::|\[:\])\/\/|\|\||\*?\.)?([^\s/:?#^@]+?)\.?(?::\d+)?(?:[/?#^]\S*)?$/i
const HOST_NAME = /^(?=.{1,253}$)([a-z0-9_-]{1,63}\.)*[a-z0-9-]{1,63}$/

function parseHost(entry: string): string[] {
  const written = HOST_IN_ENTRY.exec(entry.replace(DEFANGED_DOT, "."))?.[1] ?? ""
  // "www." names the site itself: www.weebly.com is not one of Weebly's customers.
  const host = domainToASCII(written).replace(/^www\.(?=.+\.)/, "")
  if (!host.includes(".") || !HOST_NAME.test(host)) return []
  const { isIcann } = parse(host, { extractHostname: false })
  return isIcann || host.endsWith(".example") ? [host] : []
}

export const HOSTS: ListKind = {
  name: "host name",
  parseRow: (cells, text) =>
    (HOSTS_FILE_ADDRESS.test(text) ? text.split(/\s+/) : cells).flatMap(parseHost),
}

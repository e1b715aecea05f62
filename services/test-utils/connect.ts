import { runInThisContext } from "node:vm"

/** Makes the server at `url` every phone's. */
export function connectTo(url) {
  process.env.EXPO_PUBLIC_API_URL = url
  // jest-expo's fetch is a stub, so Node's own takes its place.
  globalThis.fetch = runInThisContext("fetch")
}

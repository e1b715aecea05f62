import type { Asset } from "expo-asset"
import { createStore, del, get, keys, set } from "idb-keyval"
import type { SharedFolder } from "./types"

const store = createStore("rule-files", "files")

export const sharedFolder: SharedFolder = {
  list: () => keys<string>(store),
  read: async (name) => (await get<Uint8Array<ArrayBuffer>>(name, store)) ?? null,
  write: (name, bytes) => set(name, bytes, store),
  replaceAtomically: (name, text) => set(name, new TextEncoder().encode(text), store),
  async rename(from, to) {
    await set(to, await get(from, store), store)
    await del(from, store)
  },
  remove: (name) => del(name, store),
}

export async function readAsset(asset: Asset): Promise<Uint8Array> {
  const response = await fetch(asset.uri)
  return new Uint8Array(await response.arrayBuffer())
}

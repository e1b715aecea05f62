import type { Asset } from "expo-asset"
import { Directory, File, Paths } from "expo-file-system"
import { writeAsStringAsync } from "expo-file-system/legacy"
import type { SharedFolder } from "./types"

/** targets/_shared/AppGroup.swift names the same folder. */
const FOLDER_NAME = "filter"

function directory(): Directory {
  const [appGroup] = Object.values(Paths.appleSharedContainers)
  if (!appGroup) throw new Error("The app was signed without its app group.")
  const folder = new Directory(appGroup, FOLDER_NAME)
  folder.create({ idempotent: true })
  return folder
}

const file = (name: string) => new File(directory(), name)

export const sharedFolder: SharedFolder = {
  list: async () =>
    directory()
      .list()
      .map(({ name }) => name),
  read: async (name) => (file(name).exists ? file(name).bytes() : null),
  write: async (name, bytes) => file(name).write(bytes),
  // The only write in expo-file-system that is atomic.
  replaceAtomically: async (name, text) => writeAsStringAsync(file(name).uri, text),
  rename: async (from, to) => file(from).rename(to),
  remove: async (name) => file(name).delete(),
}

export async function readAsset(asset: Asset): Promise<Uint8Array> {
  const { localUri, uri } = await asset.downloadAsync()
  return new File(localUri ?? uri).bytes()
}

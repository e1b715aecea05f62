import { z } from "zod"
import { TIERS } from "../../engine"
import type { SharedFolder } from "./types"

const ACTIVE_FILE = "active.json"

const fileName = z.string().regex(/^[\w-]+\.bin$/)
const storedFile = z.object({ file: fileName, sha256: z.string() })

/** targets/_shared/ActiveFiles.swift reads `rules` and `callLabels`. */
const activeFilesSchema = z.object({
  /** The download in use, or null for the bundled rules. */
  rules: fileName.nullable(),
  callLabels: storedFile.extend({ wording: z.string() }).nullable(),
  /** The latest download of each tier, so that a change of plan needs no network. */
  downloads: z.partialRecord(z.enum(TIERS), storedFile),
})

export type StoredFile = z.infer<typeof storedFile>
export type ActiveFiles = z.infer<typeof activeFilesSchema>

const NOTHING_ACTIVE: ActiveFiles = { rules: null, callLabels: null, downloads: {} }

/** A missing or damaged active.json names nothing. One that cannot be read throws. */
export async function readActiveFiles(folder: SharedFolder): Promise<ActiveFiles> {
  const bytes = await folder.read(ACTIVE_FILE)
  if (!bytes) return NOTHING_ACTIVE
  try {
    return activeFilesSchema.parse(JSON.parse(new TextDecoder().decode(bytes)))
  } catch {
    return NOTHING_ACTIVE
  }
}

/**
 * Runs `change`, which may add files, and puts its result in force with one atomic write.
 * Files that active.json does not name are removed before and after, so whatever a stop or
 * a full disk leaves behind is never in use and never stays.
 */
export async function changeActiveFiles(
  folder: SharedFolder,
  change: (active: ActiveFiles) => ActiveFiles | Promise<ActiveFiles>
): Promise<void> {
  const before = await readActiveFiles(folder)
  await removeUnnamedFiles(folder)
  try {
    const after = JSON.stringify(await change(before))
    if (after !== JSON.stringify(before))
      await folder.replaceAtomically(ACTIVE_FILE, after)
  } finally {
    await removeUnnamedFiles(folder)
  }
}

async function removeUnnamedFiles(folder: SharedFolder): Promise<void> {
  try {
    const { downloads, callLabels } = await readActiveFiles(folder)
    const named = [ACTIVE_FILE, callLabels?.file, ...TIERS.map((t) => downloads[t]?.file)]
    for (const name of await folder.list()) {
      if (!named.includes(name)) await folder.remove(name)
    }
  } catch {
    // A leftover costs only space, and the next change tries again.
  }
}

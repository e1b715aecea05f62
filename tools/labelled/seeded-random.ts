import { createHash } from "node:crypto"

/** Numbers in [0, 1) that depend only on the seed and how many were drawn. */
export function seededRandom(seed: string): () => number {
  let drawn = 0
  return () =>
    createHash("sha256").update(`${drawn++} ${seed}`).digest().readUInt32LE() / 2 ** 32
}

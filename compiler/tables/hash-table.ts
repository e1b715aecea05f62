import { HashedKey } from "../../engine/rule-file/hashed-key"

const MOST_PER_BUCKET = 2

export interface HashTable {
  buckets: Uint32Array
  checks: Int32Array
  /** For each entry, the index of its key. */
  order: Uint32Array
}

function bucketCountFor(keys: number): number {
  return 2 ** Math.ceil(Math.log2(Math.max(1, keys / MOST_PER_BUCKET)))
}

/** The chance that one look-up of an unlisted name matches, in a table of this many. */
export function falseMatchChance(keys: number): number {
  return keys / bucketCountFor(keys) / 2 ** 32
}

/** A counting sort by bucket, so time and memory are linear in the number of keys. */
export function buildHashTable(keys: string[]): HashTable {
  const bucketCount = bucketCountFor(keys.length)
  const buckets = new Uint32Array(bucketCount + 1)
  const key = new HashedKey()
  const bucketOf = new Uint32Array(keys.length)
  const checkOf = new Int32Array(keys.length)
  keys.forEach((text, index) => {
    key.reset()
    for (let at = text.length - 1; at >= 0; at--) key.add(text.charCodeAt(at))
    checkOf[index] = key.check
    buckets[(bucketOf[index] = key.bucketAmong(bucketCount))]++
  })

  for (let bucket = 1; bucket <= bucketCount; bucket++)
    buckets[bucket] += buckets[bucket - 1]
  const order = new Uint32Array(keys.length)
  bucketOf.forEach((bucket, index) => (order[--buckets[bucket]] = index))
  return { buckets, order, checks: Int32Array.from(order, (index) => checkOf[index]) }
}

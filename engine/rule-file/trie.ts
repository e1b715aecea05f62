/**
 * A double-array trie. A node is the offset of its row; the child for a character lies at
 * `Base + char * Size`, and is real only if it names this node as its `Parent`.
 * Both fields hold row numbers, to fit 16 bits.
 */
export const enum TrieRow {
  Base,
  Parent,
  /** The value of a word that ends here. */
  Whole,
  /** The value of a word that goes on past here, from the stems that it has passed. */
  Stem,
  Size,
}

export const TRIE_ROOT = TrieRow.Size

/** The next node, or zero. */
export function childOf(trie: Uint16Array, node: number, char: number): number {
  const child = (trie[node] + char) << 2
  return trie[child + TrieRow.Parent] << 2 === node ? child : 0
}

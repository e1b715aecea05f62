import { createWriteStream, fstatSync } from "node:fs"
import type { Writable } from "node:stream"
import { explained } from "./failure"

const STANDARD_OUTPUT = 1

function write(stream: Writable, piece: string) {
  return new Promise<NodeJS.ErrnoException | null | undefined>((resolve) =>
    stream.write(piece, resolve)
  )
}

/** Writes each piece before it asks for the next, so a slow reader cannot fill memory. */
export async function print(pieces: AsyncIterable<string> | Iterable<string>) {
  // On a file, process.stdout takes a short write for a whole one, and so hides a full disk.
  const stream = fstatSync(STANDARD_OUTPUT).isFile()
    ? createWriteStream("", { fd: STANDARD_OUTPUT })
    : process.stdout
  // The same error reaches the write's callback.
  stream.on("error", () => {})

  for await (const piece of pieces) {
    const error = await write(stream, piece)
    // The reader has all that it wants, as with `| head`.
    if (error?.code === "EPIPE") return
    if (error) throw explained(error, "write the results")
  }
}

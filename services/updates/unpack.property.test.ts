import fc from "fast-check"
import { gzipSync } from "node:zlib"
import { unpack } from "./unpack"

const files = fc
  .tuple(fc.uint8Array({ maxLength: 9000, size: "max" }), fc.integer({ min: 1, max: 40 }))
  .map(([bytes, repeats]) => Buffer.concat(Array(repeats).fill(bytes)))
const levels = fc.integer({ min: 0, max: 9 })

it("gives back any file that fits the limit exactly, and none a byte over", () =>
  fc.assert(
    fc.asyncProperty(files, levels, async (file, level) => {
      const packed = gzipSync(file, { level })
      expect(file.equals(await unpack(packed, file.length))).toBe(true)
      await expect(unpack(packed, file.length - 1)).rejects.toThrow("unpacks to over")
    }),
    { numRuns: 40 }
  ))

import { existsSync, readdirSync } from "node:fs"
import { basename, join } from "node:path"
import { readLabelledTexts } from "../tools/labelled/labelled-texts"
import { ROOT } from "./swift"

const USUAL_CORPUS = join(ROOT, "../shared/corpus")

/** Every text under texts/, and in the corpus: the command's argument, or the usual one. */
export function labelledTexts() {
  const own = readdirSync(join(ROOT, "texts"), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => join(ROOT, "texts", name))
  const corpus = process.argv[2] ?? [USUAL_CORPUS].filter(existsSync)

  return own.concat(corpus).flatMap((folder) =>
    readLabelledTexts(folder).map(({ text, sender }, index) => ({
      place: `${basename(folder)}, text ${index + 1}`,
      text,
      sender: sender ?? null,
    }))
  )
}

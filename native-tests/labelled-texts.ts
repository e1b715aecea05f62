import { existsSync, readdirSync, readFileSync } from "node:fs"
import { join, resolve } from "node:path"
import { ROOT } from "./swift"

const corpus = resolve(ROOT, process.env.CORPUS_DIR ?? "../shared/corpus")
const hasCorpus = process.env.CORPUS_DIR !== undefined || existsSync(corpus)

/** Every text under texts/, and the corpus's where there is one. */
export function labelledTexts(): {
  place: string
  text: string
  sender: string | null
}[] {
  return [join(ROOT, "texts"), ...(hasCorpus ? [corpus] : [])].flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: "utf8" })
      .filter((name) => name.endsWith(".jsonl"))
      .flatMap((name) =>
        readFileSync(join(folder, name), "utf8")
          .split("\n")
          .flatMap((line, index) => {
            if (!line.trim()) return []
            const { text, sender = null } = JSON.parse(line)
            return { place: `${name}:${index + 1}`, text, sender }
          })
      )
  )
}

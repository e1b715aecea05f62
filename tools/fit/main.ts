import { program } from "commander"
import { compileRules, readRuleSources } from "../../compiler"
import { openFilter } from "../../engine"
import { detectionFigures, formatFigures } from "../evaluate/figures"
import { readLabelledTexts } from "../labelled/labelled-texts"
import { seededRandom } from "../labelled/seeded-random"
import { buildExamples, clusterOf, type Example } from "./examples"
import { fitWeights, scoreOf } from "./fit-weights"
import { haveSupport, phraseRules, proposePhrases } from "./phrases"
import { PHRASES_FILE, raiseVersion, writePhrases, writeWeights } from "./write-rules"

const RULES = "rules"
const FOLDS = 5
/** Someone wrote the rule because they know it to be a sign of a scam. */
const WRITTEN_RULE = { prior: Number(process.env.PRIOR ?? 0.15), price: 0 }
const PROPOSED_PHRASE = {
  min: 0,
  max: Number(process.env.PMAX ?? 0.2),
  prior: 0,
  price: Number(process.env.PRICE ?? 3),
}

interface Options {
  crossValidate?: boolean
  misses?: boolean
  seed: string
}

function fit(corpus: string, options: Options): void {
  const sources = readRuleSources(RULES)
  const written = sources.rules.filter(({ place }) => !place.file.endsWith(PHRASES_FILE))
  const rows = [
    ...readLabelledTexts(corpus).filter(
      ({ split, masked }) => split === "fit" && !masked
    ),
    ...readLabelledTexts("texts/tuning"),
  ]
  const phrases = proposePhrases(
    rows,
    sources.organisations.flatMap(({ names, weakNames }) => [...names, ...weakNames])
  )
  const rules = [...written, ...phraseRules(phrases)].map((rule) => ({
    ...rule,
    weight: 1,
  }))
  const ruleIds = rules.map(({ id }) => id)
  const filter = openFilter(compileRules({ ...sources, rules }))
  const examples = buildExamples(filter, ruleIds, rows, readLabelledTexts("texts/cases"))

  function fitTo(chosen: Example[]): number[] {
    const bounds = haveSupport(chosen, rules.length).map((isSupported, index) =>
      index < written.length
        ? { min: written[index].min, max: written[index].max, ...WRITTEN_RULE }
        : { ...PROPOSED_PHRASE, max: isSupported ? PROPOSED_PHRASE.max : 0 }
    )
    return fitWeights(chosen, bounds)
  }

  if (options.crossValidate) return crossValidate(examples, fitTo, options)
  const weights = fitTo(examples)
  writePhrases(RULES, phrases, weights.slice(written.length))
  if (writeWeights(written, weights)) raiseVersion(RULES, sources.version)
  const kept = weights.filter((weight) => weight > 0).length
  console.info(
    `Fitted on ${rows.length} texts: ${kept} of ${rules.length} rules have a weight.`
  )
}

/** Judges one text of each cluster with weights that were fitted without that cluster. */
function crossValidate(
  examples: Example[],
  fitTo: (chosen: Example[]) => number[],
  { seed, misses }: Options
): void {
  const folds = examples.map(({ row }) =>
    Math.floor(seededRandom(seed + clusterOf(row))() * FOLDS)
  )
  const weights = Array.from({ length: FOLDS }, (_, fold) =>
    fitTo(examples.filter((_, index) => folds[index] !== fold))
  )
  const seen = new Set<string>()
  const scores = new Map(
    examples.flatMap((example, index) => {
      const group = example.row.label + clusterOf(example.row)
      if (seen.has(group)) return []
      seen.add(group)
      return [
        [
          example.row,
          Number(scoreOf(example, weights[folds[index]]).toFixed(2)),
        ] as const,
      ]
    })
  )

  for (const [row, score] of misses ? scores : []) {
    if (score >= 1 !== (row.label === "scam"))
      console.info(JSON.stringify({ score, ...row }))
  }
  const figures = detectionFigures(
    [...scores.keys()],
    (row) => (scores.get(row) ?? 0) >= 1
  )
  console.info(formatFigures(`${FOLDS}-fold cross-validation over clusters`, figures))
}

try {
  program
    .name("npm run fit --")
    .description("Fits the rules' weights to a corpus's fit rows and to texts/tuning")
    .argument("<corpus>", "a folder of labelled .jsonl files")
    .option("--cross-validate", "print figures for held-out clusters, and write nothing")
    .option("--misses", "with --cross-validate, print each text that it gets wrong")
    .option("--seed <seed>", "deals the clusters into folds", "1")
    .action(fit)
    .parse()
} catch (error) {
  program.error(`error: ${(error as Error).message}`)
}

/** Reads the `list`, `when` and `rule` blocks of a .rules file. docs/rules.md has the language. */
import { z } from "zod"
import { CATEGORIES, CAUSES, LANGUAGES, RULE_KINDS } from "../../engine"
import { parsePattern, type Pattern } from "./parse-pattern"
import { RuleSourceError, type Place, type SourceLine } from "./source-lines"

const HEAVIEST = 2
const WEIGHT_ERROR = `a weight is a number from 0 to ${HEAVIEST}, with two decimals at most`

const nameSchema = z
  .string("a name is missing")
  .toLowerCase()
  .regex(/^[a-z0-9]+([.-][a-z0-9]+)*$/, "a name holds letters, digits, dots and hyphens")

const weightSchema = z
  .string(WEIGHT_ERROR)
  .regex(/^\d(\.\d\d?)?$/, WEIGHT_ERROR)
  .transform(Number)
  .pipe(z.number().max(HEAVIEST, WEIGHT_ERROR))

const ruleSchema = z.object({
  id: nameSchema,
  weight: weightSchema,
  kind: z.enum(RULE_KINDS).default("keywordPattern"),
  lang: z.enum(LANGUAGES).default("any"),
  category: z.enum(CATEGORIES).default("other"),
  cause: z.enum(CAUSES, `a rule needs a cause, one of: ${CAUSES.join(", ")}`),
  /** The bounds that fitting keeps the weight in. */
  min: weightSchema.default(0),
  max: weightSchema.default(1),
})

export interface Condition {
  place: Place
  all: Pattern[]
  none: Pattern[]
}

export type Rule = z.infer<typeof ruleSchema> & Condition

export type Definition =
  | { type: "list"; name: string; place: Place; options: Pattern[] }
  | ({ type: "when"; name: string } & Condition)

export interface ParsedRules {
  definitions: Definition[]
  rules: Rule[]
}

const LABELS = { kind: RULE_KINDS, lang: LANGUAGES, category: CATEGORIES, cause: CAUSES }

export function parseRules(lines: SourceLine[]): ParsedRules {
  const parsed: ParsedRules = { definitions: [], rules: [] }
  for (const [head, ...body] of splitBlocks(lines)) {
    const [keyword, ...words] = head.text.split(/\s+/)
    if (keyword.toLowerCase() === "rule") {
      parsed.rules.push({ ...parseRuleHead(words, head), ...parseCondition(head, body) })
      continue
    }
    const name = check(nameSchema, words.join(" ").replace(/:$/, "") || undefined, head)
    if (keyword.toLowerCase() === "when") {
      parsed.definitions.push({ type: "when", name, ...parseCondition(head, body) })
      continue
    }
    if (body.length === 0) throw new RuleSourceError(head, `the list "${name}" is empty`)
    const options = body.map((line) => parsePattern(line.text, line))
    parsed.definitions.push({ type: "list", name, place: head, options })
  }
  return parsed
}

/** "when you…" inside a list is a phrase; only a head of `when` and a name opens a block. */
function splitBlocks(lines: SourceLine[]): SourceLine[][] {
  const blocks: SourceLine[][] = []
  for (const line of lines) {
    if (/^(rule(\s[^|]*)?|(list|when)(\s+[^\s|()]+)?)$/i.test(line.text))
      blocks.push([line])
    else if (blocks.length > 0) blocks[blocks.length - 1].push(line)
    else throw new RuleSourceError(line, `expected "list", "when" or "rule"`)
  }
  return blocks
}

function parseRuleHead([id, weight, ...labels]: string[], place: Place) {
  const fields: Record<string, string | undefined> = { id, weight }
  for (const label of labels) {
    const word = label.toLowerCase()
    const [, bound, value] = /^(min|max)=(.*)$/.exec(word) ?? []
    const named = Object.entries(LABELS)
      .flatMap(([field, values]) => values.map((known) => [field, known]))
      .find(([, known]) => known.toLowerCase() === word)
    if (named) fields[named[0]] = named[1]
    else if (bound) fields[bound] = value
    else if (word === "fixed") fields.min = fields.max = weight
    else
      throw new RuleSourceError(
        place,
        `"${label}" is no kind, language, category or cause`
      )
  }
  return check(ruleSchema, fields, place)
}

function parseCondition(head: SourceLine, body: SourceLine[]): Condition {
  const condition: Condition = { place: head, all: [], none: [] }
  for (const line of body) {
    const [, keyword, terms] = /^(all|none)\s(.*)$/i.exec(line.text) ?? []
    if (!keyword) throw new RuleSourceError(line, `expected "all …" or "none …"`)
    const patterns = terms.split(",").map((term) => parsePattern(term.trim(), line))
    condition[keyword.toLowerCase() as "all" | "none"].push(...patterns)
  }
  if (condition.all.length === 0)
    throw new RuleSourceError(head, `an "all" line is missing`)
  return condition
}

function check<Value>(schema: z.ZodType<Value>, input: unknown, place: Place): Value {
  const result = schema.safeParse(input)
  if (!result.success) throw new RuleSourceError(place, result.error.issues[0].message)
  return result.data
}

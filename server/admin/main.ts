import { Command, InvalidArgumentError, Option } from "commander"
import { isSupportedCountry } from "libphonenumber-js"
import { TIERS } from "../../engine"
import { readAlertFile } from "../alerts/alert-file"
import { saveAlert } from "../alerts/alerts"
import { openDatabase } from "../database/open-database"
import type { Database } from "../database/schema"
import { MIN_COMPLAINTS } from "../lists/number-list"
import { OperatorError } from "../operator-error"
import { readBaseRules } from "../releases/base-rules"
import { republish } from "../releases/publish"
import { listReleases } from "../releases/releases"
import { reportFailure } from "../run-process"
import { readSettings } from "../settings"
import { backUp } from "./back-up"
import { runPublish, type PublishOptions } from "./publish-command"
import { describeRelease } from "./report"

const now = () => new Date()

async function withDatabase(work: (db: Database) => Promise<void>) {
  const db = await openDatabase(readSettings(process.env))
  await work(db).finally(() => db.destroy())
}

const wholeNumberFrom = (least: number) => (text: string) => {
  if (/^\d+$/.test(text) && Number(text) >= least && Number(text) < 2 ** 31) {
    return Number(text)
  }
  throw new InvalidArgumentError(`It must be a whole number, ${least} or more.`)
}

function parseRegion(text: string) {
  const region = text.toUpperCase().replace(/^UK$/, "GB")
  if (isSupportedCountry(region)) return region
  throw new InvalidArgumentError("It must be a country code, such as US or GB.")
}

const program = new Command("npm run admin --").description(
  "Acts on the server's database, which DATA_DIR or DATABASE_URL names."
)

program
  .command("publish")
  .description("build a tier's rule file from the rule sources and the lists named here")
  .addOption(new Option("--tier <tier>").choices(TIERS).makeOptionMandatory())
  .option("--domains <files...>", "lists of scam domains")
  .option("--popular <files...>", "lists of sites never to list; needed with --domains")
  .option("--numbers <files...>", "lists of complaints about calls, one a line")
  .option("--region <country>", "of numbers with no country code", parseRegion, "US")
  .option(
    "--min-complaints <count>",
    "complaints needed for a label",
    wholeNumberFrom(MIN_COMPLAINTS),
    MIN_COMPLAINTS
  )
  .option("--rules <directory>", "rule sources other than rules/")
  .option("--dry-run", "report and check, but publish nothing")
  .action((options: PublishOptions) =>
    withDatabase((db) => runPublish({ db, now }, options, console.log))
  )

program
  .command("releases")
  .description("list the stored releases, newest first")
  .action(() =>
    withDatabase(async (db) => {
      const releases = await listReleases(db)
      console.log(releases.map(describeRelease).join("\n") || "No releases yet.")
    })
  )

program
  .command("republish")
  .description("undo a bad release by publishing an earlier one as a new version")
  .argument("<version>", "the last good release", wholeNumberFrom(1))
  .action((version: number) =>
    withDatabase(async (db) => {
      const release = await republish({ db, now, bundled: readBaseRules() }, version)
      console.log(`Published ${describeRelease(release)}`)
    })
  )

program
  .command("add-alert")
  .description("add a weekly alert, or correct the one with the same id")
  .argument("<file>", "JSON, as in server/examples/alert.json")
  .action((file: string) =>
    withDatabase(async (db) => {
      const alert = readAlertFile(file)
      console.log(`Alert ${alert.id}: ${await saveAlert(db, alert, now())}.`)
    })
  )

program
  .command("back-up")
  .description("copy the SQLite database to a new file, while the server runs")
  .argument("<file>")
  .action((file: string) => {
    if (readSettings(process.env).DATABASE_URL) {
      throw new OperatorError("DATABASE_URL is set. Back up PostgreSQL with pg_dump.")
    }
    return withDatabase(async (db) => {
      await backUp(db, file)
      console.log(`Wrote ${file}.`)
    })
  })

program.parseAsync().catch(reportFailure)

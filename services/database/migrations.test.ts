import { openDatabaseAsync } from "expo-sqlite"
import { migrate } from "./migrations"

const FIRST = "CREATE TABLE notes (text); INSERT INTO notes VALUES ('kept')"

it("runs each migration once, and keeps the data", async () => {
  const database = await openDatabaseAsync("test")
  await migrate(database, [FIRST])
  await migrate(database, [FIRST, "ALTER TABLE notes ADD COLUMN seen DEFAULT 0"])
  expect(await database.getAllAsync("SELECT * FROM notes")).toEqual([
    { text: "kept", seen: 0 },
  ])
})

it("undoes a migration that fails half way, so that it can run again", async () => {
  const database = await openDatabaseAsync("test")
  const broken = "DELETE FROM notes; DROP TABLE missing"
  await expect(migrate(database, [FIRST, broken])).rejects.toMatchObject({
    message: "no such table: missing",
  })
  expect(await database.getAllAsync("SELECT * FROM notes")).toEqual([{ text: "kept" }])
  expect(await database.getFirstAsync("PRAGMA user_version")).toEqual({ user_version: 1 })
})

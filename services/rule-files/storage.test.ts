import { Directory, File, Paths } from "expo-file-system"
import { writeAsStringAsync } from "expo-file-system/legacy"
import { sharedFolder } from "./storage"

// expo-file-system runs here over its own in-memory stand-in for the native side.
const appGroup = new Directory(Paths.document, "group")
const containers = jest.spyOn(Paths, "appleSharedContainers", "get")

beforeEach(() => {
  appGroup.create({ idempotent: true })
  containers.mockReturnValue({ "group.com.example": appGroup })
})

it("writes, renames, lists and removes files where the extensions look", async () => {
  await sharedFolder.write("a.tmp", Uint8Array.of(1, 2))
  await sharedFolder.rename("a.tmp", "b.bin")
  expect(await sharedFolder.list()).toEqual(["b.bin"])
  expect(await sharedFolder.read("a.tmp")).toBeNull()
  expect([...(await sharedFolder.read("b.bin"))]).toEqual([1, 2])
  expect(new File(appGroup, "filter", "b.bin").exists).toBe(true)

  await sharedFolder.remove("b.bin")
  expect(await sharedFolder.list()).toEqual([])
})

it("replaces a file through the write that iOS makes atomic", async () => {
  await sharedFolder.replaceAtomically("active.json", "{}")
  expect(writeAsStringAsync).toHaveBeenCalledWith(
    new File(appGroup, "filter", "active.json").uri,
    "{}"
  )
})

it("says so when the build has no app group", async () => {
  containers.mockReturnValue({})
  await expect(sharedFolder.list()).rejects.toThrow("without its app group")
})

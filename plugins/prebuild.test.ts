import { execFileSync } from "node:child_process"
import fs from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { runInNewContext } from "node:vm"
import { XcodeProject } from "@bacons/xcode"
import plist from "@expo/plist"
import { TEST_TEXT } from "../engine"

const ROOT = join(__dirname, "..")
const SOURCES =
  /^(app\.config\.ts|(package|tsconfig).*\.json|assets|compiler|engine|locales|modules|plugins|rules|scripts|targets|tools)$/
const PREBUILT = /message-filter\/(engine\.js|rules\.bin)$/
const SETTINGS = {
  APPLE_TEAM_ID: "AB12CD34EF",
  IOS_BUNDLE_ID: "org.example.filter",
  IOS_APP_GROUP: "group.org.example.shared",
}
const APP = "SMSScamFilter"
const EXTENSIONS = [
  {
    name: "MessageFilter",
    folder: "message-filter",
    point: "com.apple.identitylookup.message-filter",
    principal: "MessageFilterExtension",
    frameworks: ["IdentityLookup.framework", "JavaScriptCore.framework"],
  },
  {
    name: "CallDirectory",
    folder: "call-directory",
    point: "com.apple.callkit.call-directory",
    principal: "CallDirectoryHandler",
    frameworks: ["CallKit.framework"],
  },
]

const copy = fs.mkdtempSync(join(tmpdir(), "prebuild-"))
let project

const read = (...path) => fs.readFileSync(join(copy, ...path), "utf8")
const readPlist = (...path) => JSON.parse(JSON.stringify(plist.parse(read(...path))))
const target = (name) => project.props.targets.find(({ props }) => props.name === name)
const settingsOf = (owner) =>
  owner.props.buildConfigurationList.props.buildConfigurations.map(
    ({ props }) => props.buildSettings
  )

function run(tool, ...args) {
  return execFileSync(join(ROOT, "node_modules/.bin", tool), args, {
    cwd: copy,
    encoding: "utf8",
    stdio: "pipe",
    env: {
      ...process.env,
      ...SETTINGS,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
    },
  })
}

beforeAll(() => {
  for (const name of fs.readdirSync(ROOT).filter((name) => SOURCES.test(name))) {
    const filter = (path) => !PREBUILT.test(path)
    fs.cpSync(join(ROOT, name), join(copy, name), { recursive: true, filter })
  }
  fs.symlinkSync(join(ROOT, "node_modules"), join(copy, "node_modules"))
  run("expo", "prebuild", "--platform", "ios", "--no-install")
  project = XcodeProject.open(
    join(copy, `ios/${APP}.xcodeproj/project.pbxproj`)
  ).rootObject
})

afterAll(() => fs.rmSync(copy, { recursive: true }))

describe.each([APP, "MessageFilter", "CallDirectory"])("%s", (name) => {
  it("builds for iOS 16.4, with the team and the app's version", () => {
    const { version } = JSON.parse(read("package.json"))
    expect(settingsOf(target(name))).toHaveLength(2)
    for (const settings of settingsOf(target(name))) {
      expect(`${settings.IPHONEOS_DEPLOYMENT_TARGET}`).toBe("16.4")
      expect(settings.DEVELOPMENT_TEAM).toBe(SETTINGS.APPLE_TEAM_ID)
      if (name !== APP) expect(settings.MARKETING_VERSION).toBe(version)
    }
  })

  it("has the one app group and no other entitlement, so no push", () => {
    for (const settings of settingsOf(target(name))) {
      expect(readPlist("ios", settings.CODE_SIGN_ENTITLEMENTS)).toEqual({
        "com.apple.security.application-groups": [SETTINGS.IOS_APP_GROUP],
      })
    }
  })

  it("has a privacy manifest that declares file dates and no tracking", () => {
    const extension = EXTENSIONS.find((extension) => extension.name === name)
    const folder = extension ? `targets/${extension.folder}` : `ios/${APP}`
    const manifest = readPlist(folder, "PrivacyInfo.xcprivacy")
    expect(manifest.NSPrivacyTracking).toBe(false)
    expect(manifest.NSPrivacyCollectedDataTypes).toHaveLength(extension ? 0 : 3)
    expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryFileTimestamp",
      NSPrivacyAccessedAPITypeReasons: ["C617.1"],
    })
  })
})

describe.each(EXTENSIONS)("$name", ({ name, folder, point, principal, frameworks }) => {
  it("is embedded in the app, under the app's bundle id", () => {
    const embedded = target(APP)
      .props.buildPhases.filter(({ isa }) => isa === "PBXCopyFilesBuildPhase")
      .flatMap(({ props }) => props.files.map((file) => file.props.fileRef.props.path))
    expect(embedded).toContain(`${name}.appex`)
    for (const settings of settingsOf(target(name))) {
      expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toBe(
        `${SETTINGS.IOS_BUNDLE_ID}.${folder}`
      )
    }
  })

  it("declares its extension point and class, and no network URL", () => {
    for (const settings of settingsOf(target(name))) {
      expect(readPlist("ios", settings.INFOPLIST_FILE)).toEqual({
        AppGroup: "$(APP_GROUP)",
        NSExtension: {
          NSExtensionPointIdentifier: point,
          NSExtensionPrincipalClass: `$(PRODUCT_MODULE_NAME).${principal}`,
        },
      })
    }
    expect(read("targets", folder, `${principal}.swift`)).toContain(`class ${principal}:`)
  })

  it("builds its own folder and the shared one, and links only what it needs", () => {
    const { fileSystemSynchronizedGroups, buildPhases } = target(name).props
    expect(fileSystemSynchronizedGroups.map(({ props }) => props.path)).toEqual([
      folder,
      "_shared",
    ])
    const linked = buildPhases.find(({ isa }) => isa === "PBXFrameworksBuildPhase")
    expect(linked.props.files.map((file) => file.props.fileRef.props.name)).toEqual(
      frameworks
    )
  })

  it("has no code that logs, writes, blocks a call or reaches a network", () => {
    for (const sources of [folder, "_shared"]) {
      for (const file of fs.readdirSync(join(copy, "targets", sources))) {
        if (!file.endsWith(".swift")) continue
        expect(read("targets", sources, file)).not.toMatch(
          /print\(|NSLog|os_log|Logger|\bwrite\(|UserDefaults|O_WRONLY|O_RDWR|addBlocking|URLSession|Network|socket/
        )
      }
    }
  })
})

it("gives the extensions the app group's id", () => {
  expect(settingsOf(project).map(({ APP_GROUP }) => APP_GROUP)).toEqual([
    SETTINGS.IOS_APP_GROUP,
    SETTINGS.IOS_APP_GROUP,
  ])
})

it("builds a working engine and rules into the filter's folder", () => {
  const folder = "targets/message-filter"
  const rules = [...fs.readFileSync(join(copy, folder, "rules.bin"))]
  const verdict = runInNewContext(
    `${read(folder, "engine.js")}; scamFilter.open(new Uint8Array(rules), null)(text, null)`,
    { rules, text: TEST_TEXT.en }
  )
  expect(verdict.isJunk).toBe(true)
})

it("asks only for the camera, in both languages, and has no remote notifications", () => {
  const info = readPlist("ios", APP, "Info.plist")
  expect(Object.keys(info).filter((key) => key.endsWith("UsageDescription"))).toEqual([
    "NSCameraUsageDescription",
  ])
  expect(info.UIBackgroundModes).toContain("processing")
  expect(info.UIBackgroundModes).not.toContain("remote-notification")
  for (const language of ["en", "es"]) {
    expect(read("ios", APP, `Supporting/${language}.lproj/InfoPlist.strings`)).toMatch(
      /^NSCameraUsageDescription = "[^"]+";$/m
    )
  }
})

it("links the local call directory module", () => {
  const { modules } = JSON.parse(
    run("expo-modules-autolinking", "resolve", "--platform", "apple", "--json")
  )
  const pods = modules.flatMap(({ pods }) => pods.map(({ podName }) => podName))
  expect(pods).toEqual(expect.arrayContaining(["CallDirectoryBridge", "ExpoFileSystem"]))
})

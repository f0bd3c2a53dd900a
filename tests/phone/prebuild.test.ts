import { execSync } from "node:child_process"
import fs from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"
import { AndroidConfig } from "expo/config-plugins"
import { expo as app } from "@/app.json"
import { dependencies } from "@/package.json"
import { PROJECT } from "@/tools/node/paths"
import { syntaxFaults } from "./native-syntax"

/** A copy, so that a developer's own `android` and `ios` folders are left alone. */
const copy = fs.mkdtempSync(path.join(tmpdir(), "kanji-camera-"))
const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" }
const run = (line) => execSync(`npx ${line}`, { cwd: copy, env, encoding: "utf8", stdio: "pipe" })
const autolinking = (line) => JSON.parse(run(`expo-modules-autolinking ${line} --json`))
const read = (...parts) => fs.readFileSync(path.resolve(copy, ...parts), "utf8")
const ORT = "onnxruntime-react-native"

beforeAll(() => {
  for (const file of ["app.json", "package.json"]) {
    fs.copyFileSync(path.join(PROJECT, file), path.join(copy, file))
  }
  for (const folder of ["node_modules", "assets", "tools"]) {
    fs.symlinkSync(path.join(PROJECT, folder), path.join(copy, folder), "junction")
  }
  run("expo prebuild --no-install")
}, 180_000)

afterAll(() => fs.rmSync(copy, { recursive: true }))

describe("Android", () => {
  const MANIFEST = "src/main/AndroidManifest.xml"
  const readManifest = async (folder) =>
    (await AndroidConfig.Manifest.readAndroidManifestAsync(path.join(folder, MANIFEST))).manifest
  const named = (elements = [], key = "name") => elements.map(({ $ }) => $[`android:${key}`])
  let manifest
  let libraries
  let expoModules

  beforeAll(async () => {
    manifest = await readManifest(path.join(copy, "android/app"))
    libraries = autolinking("react-native-config -p android").dependencies
    expoModules = autolinking("resolve -p android")
  })

  test("with what its libraries ask for, it gets the camera, the network and the vibrator", async () => {
    const folders = [
      ...Object.values(libraries).map(({ platforms }) => platforms.android.sourceDir),
      ...expoModules.modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ].filter((folder) => fs.existsSync(path.join(folder, MANIFEST)))
    const manifests = [manifest, ...(await Promise.all(folders.map(readManifest)))]
    const asked = manifests.flatMap((one) => one["uses-permission"] ?? [])
    const removed = named(asked.filter(({ $ }) => $["tools:node"] === "remove"))
    const kept = new Set(named(asked).filter((name) => !removed.includes(name)))

    expect([...kept].sort()).toEqual(
      ["ACCESS_NETWORK_STATE", "CAMERA", "INTERNET", "VIBRATE"].map(
        (name) => `android.permission.${name}`,
      ),
    )
  })

  test("it takes shared pictures, and opens on the URL scheme that announces them", () => {
    const [activity] = manifest.application[0].activity
    const filterFor = (action) =>
      activity["intent-filter"].find((filter) =>
        named(filter.action).includes(`android.intent.action.${action}`),
      )
    expect(named(filterFor("SEND").data, "mimeType")).toEqual(["image/*"])
    expect(named(filterFor("VIEW").data, "scheme")).toContain(app.scheme)
    expect(read("android/app/src/main/res/values/strings.xml")).toMatch(
      new RegExp(`"share_into_scheme"[^>]*>${app.scheme}<`),
    )
  })

  test("it forgets a share that Android replays, before expo-sharing looks for one", () => {
    const file = path.join(...app.android.package.split("."), "MainActivity.kt")
    const source = read("android/app/src/main/java", file)
    expect(source).toMatch(/LAUNCHED_FROM_HISTORY.*ACTION_MAIN.*super\.onCreate/s)
    expect(syntaxFaults(file, source)).toEqual([])
  })

  test("saved items stay out of the cloud backup", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false")
  })

  test("the camera is built without Google's barcode scanner, which the prebuilt one links", () => {
    expect(read("android/gradle.properties")).toContain("barcode-scanner-enabled=false")
  })

  test("patched modules are compiled, since their prebuilt libraries lack the patches", () => {
    const { buildFromSource } = expoModules.configuration
    expect(buildFromSource).toEqual(["expo-camera", "expo-intent-launcher"])
  })

  test("ONNX Runtime is linked at its pinned version, in 16 KB pages", () => {
    const { packageInstance, sourceDir } = libraries[ORT].platforms.android
    expect(packageInstance).toBe("new OnnxruntimePackage()")
    expect(read(sourceDir, "build.gradle")).toContain(`onnxruntime-android:${dependencies[ORT]}@`)
    expect(read(sourceDir, "build.gradle")).not.toContain("VersionNumber")
    expect(read(sourceDir, "CMakeLists.txt")).toContain("max-page-size=16384")
    expect(libraries).toHaveProperty("react-native-nitro-image")
  })

  test("it has its own name, id, icon and splash screen", () => {
    const resources = path.join(copy, "android/app/src/main/res")
    expect(read("android/app/build.gradle")).toContain(`applicationId '${app.android.package}'`)
    expect(read(resources, "values/strings.xml")).toContain(`"app_name">${app.name}<`)
    expect(read(resources, "mipmap-anydpi-v26/ic_launcher.xml")).toContain("<monochrome")
    expect(fs.readdirSync(path.join(resources, "drawable-night-xxhdpi"))).toEqual([
      "splashscreen_logo.png",
    ])
  })
})

describe("iOS", () => {
  const APP = "ios/KanjiCamera"
  const EXTENSION = "ios/expo-sharing-extension"
  const plist = (...parts) => require("@expo/plist").default.parse(read(...parts))

  test("it explains the camera and the photos, and asks for nothing else", () => {
    const info = plist(APP, "Info.plist")
    const reasons = Object.entries(info).filter(([key]) => key.endsWith("UsageDescription"))
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: expect.stringContaining("Japanese text"),
      NSPhotoLibraryUsageDescription: expect.stringContaining("Japanese text"),
      // For finding the development server. A build phase takes it out of a release.
      NSLocalNetworkUsageDescription: expect.stringContaining("Expo Dev Launcher"),
    })
    expect(read(`${APP}.xcodeproj/project.pbxproj`)).toContain("Strip Local Network Keys")
  })

  test("its share extension takes one picture, and hands it over by the URL scheme", () => {
    const extension = plist(EXTENSION, "Info.plist")
    expect(extension.NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toEqual({
      NSExtensionActivationSupportsImageWithMaxCount: 1,
    })
    expect(extension.MainTargetUrlScheme).toBe(app.scheme)
    expect(plist(APP, "Info.plist").CFBundleURLTypes[0].CFBundleURLSchemes).toContain(app.scheme)

    const groups = { "com.apple.security.application-groups": [extension.AppGroupId] }
    expect(plist(APP, "KanjiCamera.entitlements")).toEqual(groups)
    expect(plist(EXTENSION, "expo-sharing-extension.entitlements")).toEqual(groups)
  })

  test("the camera is compiled, since its prebuilt library lacks the patch", () => {
    expect(autolinking("resolve -p apple").configuration.buildFromSource).toContain("expo-camera")
  })

  test("ONNX Runtime is linked at its pinned version", () => {
    const libraries = autolinking("react-native-config -p ios").dependencies
    const { podspecPath } = libraries[ORT].platforms.ios
    expect(read(podspecPath)).toContain(`"onnxruntime-c", "${dependencies[ORT]}"`)
    expect(libraries).toHaveProperty("react-native-nitro-image")
  })

  test("it has its own name, id, icon and splash screen", () => {
    const project = read(`${APP}.xcodeproj/project.pbxproj`)
    expect(project).toContain(`PRODUCT_BUNDLE_IDENTIFIER = "${app.ios.bundleIdentifier}"`)
    expect(plist(APP, "Info.plist").CFBundleDisplayName).toBe(app.name)
    expect(plist(EXTENSION, "Info.plist").CFBundleDisplayName).toBe(app.name)
    const pictures = (set) => read(APP, "Images.xcassets", set, "Contents.json")
    expect(pictures("AppIcon.appiconset")).toContain("App-Icon-1024x1024")
    expect(pictures("SplashScreenLogo.imageset")).toContain("dark_image")
  })
})

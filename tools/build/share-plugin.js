/** A config plugin that mends what expo-sharing generates. */
const fs = require("node:fs")
const path = require("node:path")
const { withFinalizedMod, withMainActivity } = require("expo/config-plugins")

const CREATE = "super.onCreate(null)"
/** Android hands a task's first intent to it again when it is reopened from history or restored. */
const FORGET_OLD_SHARE = `val fromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if ((fromHistory || savedInstanceState != null) && intent.action == android.content.Intent.ACTION_SEND) {
      intent.action = android.content.Intent.ACTION_MAIN
    }
    `

function withoutOldShares(config) {
  return withMainActivity(config, (mod) => {
    const { contents } = mod.modResults
    if (!contents.includes(FORGET_OLD_SHARE)) {
      mod.modResults.contents = contents.replace(CREATE, FORGET_OLD_SHARE + CREATE)
    }
    return mod
  })
}

/** Without it, iOS's share sheet calls the app "expo-sharing-extension". */
function withNamedExtension(config) {
  const name = (mod) => {
    const file = path.join(mod.modRequest.platformProjectRoot, "expo-sharing-extension/Info.plist")
    // The extension can be switched off.
    if (!fs.existsSync(file)) return mod
    const displayName = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/
    fs.writeFileSync(file, fs.readFileSync(file, "utf8").replace(displayName, config.name))
    return mod
  }
  return withFinalizedMod(config, ["ios", name])
}

module.exports = (config) => withNamedExtension(withoutOldShares(config))

const { withXcodeProject } = require("expo/config-plugins")

/**
 * A config plugin. Without it, iOS knows the share extension as "expo-sharing-extension".
 * Plugins edit the Xcode project last to first, so this one is listed before expo-sharing.
 */
module.exports = (config) =>
  withXcodeProject(config, (project) => {
    const configurations = Object.values(project.modResults.pbxXCBuildConfigurationSection())
    for (const { buildSettings } of configurations) {
      if (buildSettings?.INFOPLIST_KEY_CFBundleDisplayName) {
        buildSettings.INFOPLIST_KEY_CFBundleDisplayName = JSON.stringify(config.name)
      }
    }
    return project
  })

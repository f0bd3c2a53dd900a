const { getDefaultConfig } = require("expo/metro-config")
const { withNativeWind } = require("nativewind/metro")

const config = getDefaultConfig(__dirname)
config.resolver.assetExts.push("wasm", "onnx", "bin")

// A rem of 16 makes phones and browsers agree; NativeWind's default for phones is 14.
module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16 })

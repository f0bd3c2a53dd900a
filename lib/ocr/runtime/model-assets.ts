import { Asset } from "expo-asset"
import type { ModelFile } from "./model-runtime"

const BUNDLED: Record<ModelFile, number> = {
  "detector.onnx": require("@/generated/models/detector.onnx"),
  "classifier.onnx": require("@/generated/models/classifier.onnx"),
  "recogniser.onnx": require("@/generated/models/recogniser.onnx"),
  "characters.bin": require("@/generated/models/characters.bin"),
  "language.bin": require("@/generated/models/language.bin"),
}

export function modelAsset(file: ModelFile): Asset {
  return Asset.fromModule(BUNDLED[file])
}

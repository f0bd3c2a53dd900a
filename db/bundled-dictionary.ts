import { Asset } from "expo-asset"

type Edition = { version: string; source: string; date: string; bytes: number }

export const EDITION: Edition = require("@/generated/dictionary/edition.json")

export function dictionaryAsset(): Asset {
  return Asset.fromModule(require("@/generated/dictionary/dictionary.db"))
}

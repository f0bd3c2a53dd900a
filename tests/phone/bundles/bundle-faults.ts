import { SourceMap, type SourceMapping } from "node:module"
import path from "node:path"
import type { Bundle } from "./exported"
import { HARMLESS_USES } from "./missing-apis"
import { findMissingApis } from "./scan"

const OWN_STRAYS = /^\/(tests|scripts|tools)\/|\.test\.|\.web\./
const STRAY_PACKAGES =
  /^(onnxruntime-(node|web)|react-dom|react-native-web|sharp|libsql|fast-check|jest|@jest\/|@testing-library\/)/

function packageOf(source: string): string | undefined {
  return source.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1]
}

export function missingApiFaults({ code, map }: Pick<Bundle, "code" | "map">): string[] {
  const origins = new SourceMap(map)
  return findMissingApis(code).flatMap(({ api, line, column }) => {
    const { originalSource = "", originalLine } = origins.findEntry(
      line - 1,
      column,
    ) as SourceMapping
    if (HARMLESS_USES[packageOf(originalSource) ?? ""]?.includes(api)) return []
    return `${originalSource}:${originalLine + 1} uses ${api}, which a phone lacks`
  })
}

/** Expo turns an import of `node:fs` into an error, but lets all of these in. */
export function strayCodeFaults(sources: string[]): string[] {
  return sources
    .filter((source) => {
      const name = packageOf(source)
      return name ? STRAY_PACKAGES.test(name) : OWN_STRAYS.test(source)
    })
    .map((source) => `${source} is for Node, a browser or tests`)
}

/** Android names a resource after its path, without the extension and with only letters and digits. */
function resourceNameOf(source: string): string {
  const { dir, name } = path.posix.parse(source)
  return `${dir}/${name}`.toLowerCase().replace(/[^a-z0-9/_]/g, "")
}

/** `wanted` are the models and the dictionary, which the app has no other way to get. */
export function assetFaults(sources: string[], wanted: string[]): string[] {
  const packed = wanted.filter((file) => sources.includes(file))
  const names = packed.map(resourceNameOf)
  return [
    ...wanted.filter((file) => !packed.includes(file)).map((file) => `${file} is not packaged`),
    ...packed
      .filter((_, index) => names.indexOf(names[index]) < index)
      .map((file) => `${file} would take another file's resource name on Android`),
    ...sources.filter((file) => file.endsWith(".wasm")).map((file) => `${file} is for a browser`),
  ]
}

import path from "node:path"
import kotlin from "@ast-grep/lang-kotlin"
import swift from "@ast-grep/lang-swift"
import { parse, registerDynamicLanguage } from "@ast-grep/napi"

// ast-grep is tree-sitter with its grammars prebuilt, so installing it compiles and fetches nothing.
registerDynamicLanguage({ ".kt": kotlin, ".swift": swift })

/** The grammar misreads a `when` branch such as `in 135 until 225 ->` that follows another. */
const MISREAD = /^in \d+ until \d+ ->/

/** tree-sitter marks what it skipped as an error, and what it had to make up has no text. */
function faultsUnder(node) {
  const isFault = node.kind() === "ERROR" || (node.isLeaf() && node.text() === "")
  return isFault ? [node] : node.children().flatMap(faultsUnder)
}

/** The lines of a Kotlin or Swift file that do not parse. Names and types are not checked. */
export function syntaxFaults(file, source) {
  const lines = source.split("\n")
  return faultsUnder(parse(path.extname(file), source).root())
    .map((node) => lines[node.range().start.line].trim())
    .filter((line) => !MISREAD.test(line))
}

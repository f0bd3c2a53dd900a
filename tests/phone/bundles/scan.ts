import { parse } from "@babel/parser"
import traverse, { type Node, type NodePath } from "@babel/traverse"
import { ITERATOR_HELPERS, ITERATOR_SOURCES, MISSING_APIS } from "./missing-apis"

/** Lines count from 1 and columns from 0. */
export type Use = { api: string; line: number; column: number }

const MISSING = new Set(Object.values(MISSING_APIS).flat())
const GLOBAL_OBJECT = /^(globalThis|global|window|self)\./

function memberNameOf(node: Node): string | undefined {
  if (node.type !== "MemberExpression" && node.type !== "OptionalMemberExpression") return
  if (node.property.type === "StringLiteral") return node.property.value
  return !node.computed && node.property.type === "Identifier" ? node.property.name : undefined
}

/** `Intl.Segmenter` for that and for `globalThis.Intl.Segmenter`; nothing for a local variable. */
function globalNameOf(path: NodePath): string | undefined {
  if (path.isIdentifier()) return path.scope.getBinding(path.node.name) ? undefined : path.node.name
  const member = memberNameOf(path.node)
  const owner = member && globalNameOf(path.get("object") as NodePath)
  return owner && `${owner}.${member}`.replace(GLOBAL_OBJECT, "")
}

/** `typeof crypto`, `Object.groupBy?.()` and `globalThis.crypto ?? x` only ask whether it is there. */
function onlyAsks(path: NodePath): boolean {
  const { parent, key } = path
  if (parent.type === "UnaryExpression" && parent.operator === "typeof") return true
  // A bare name that does not exist throws wherever else it stands.
  if (path.isIdentifier()) return false
  const followed = key === "object" || key === "callee"
  if (followed) return "optional" in parent && parent.optional === true
  return key === "test" || key === "left" || parent.type === "UnaryExpression"
}

function isIteratorHelper(path: NodePath): boolean {
  const made = path.get("object") as NodePath
  if (!ITERATOR_HELPERS.includes(memberNameOf(path.node) ?? "") || !made.isCallExpression()) {
    return false
  }
  // `Object.keys(x)` gives an array, and takes an argument where a collection's `keys()` has none.
  const source = memberNameOf(made.node.callee) ?? ""
  const ofCollection = source === "matchAll" || made.node.arguments.length === 0
  return ITERATOR_SOURCES.includes(source) && ofCollection
}

function missingMember(path: NodePath): string | undefined {
  const member = memberNameOf(path.node)
  if (isIteratorHelper(path)) return `Iterator.prototype.${member}`
  return [`.${member}`, globalNameOf(path)].find((name) => name && MISSING.has(name))
}

/** The compiler checks literal patterns, but not one that is built while running. */
function missingArgument(path: NodePath, [first, second]: Node[]): string | undefined {
  const made = globalNameOf(path.get("callee") as NodePath)
  if (made === "RegExp" && second?.type === "StringLiteral" && second.value.includes("v")) {
    return "RegExp flag v"
  }
  if (made === "TextDecoder" && first?.type === "StringLiteral" && !/^utf-?8$/i.test(first.value)) {
    return `TextDecoder for ${first.value}`
  }
}

/** Finds where a script relies on something in `MISSING_APIS`. */
export function findMissingApis(code: string): Use[] {
  const uses: Use[] = []
  function note(path: NodePath, api: string | undefined): void {
    const start = path.node.loc?.start
    if (api && start && !onlyAsks(path)) uses.push({ api, line: start.line, column: start.column })
  }
  traverse(parse(code), {
    ReferencedIdentifier(path) {
      if (MISSING.has(path.node.name)) note(path, globalNameOf(path))
    },
    MemberExpression: (path) => note(path, missingMember(path)),
    OptionalMemberExpression: (path) => note(path, missingMember(path)),
    CallExpression: (path) => note(path, missingArgument(path, path.node.arguments)),
    NewExpression: (path) => note(path, missingArgument(path, path.node.arguments)),
  })
  return uses
}

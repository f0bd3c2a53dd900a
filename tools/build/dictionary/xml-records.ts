import { createReadStream } from "node:fs"
import path from "node:path"
import { PassThrough, pipeline } from "node:stream"
import { createGunzip } from "node:zlib"
import { SaxesParser } from "saxes"
import { messageOf } from "@/lib/errors"

export type XmlElement = {
  name: string
  attributes: Record<string, string>
  text: string
  children: XmlElement[]
}

export function childrenNamed(element: XmlElement, name: string): XmlElement[] {
  return element.children.filter((child) => child.name === name)
}

export function textsOf(element: XmlElement, name: string): string[] {
  return childrenNamed(element, name).map((child) => child.text)
}

/** Gives each child of the root element in turn, and keeps none of them. */
export async function readRecords(
  file: string,
  onRecord: (record: XmlElement) => void,
  onComment: (comment: string) => void = () => {},
): Promise<void> {
  const parser = new SaxesParser()
  const open: XmlElement[] = []
  // JMdict writes its codes as entities. The code is wanted, not its description.
  parser.on("doctype", (doctype) => {
    for (const [, code] of doctype.matchAll(/<!ENTITY (\S+)/g)) parser.ENTITIES[code] = code
  })
  parser.on("comment", onComment)
  parser.on("opentag", ({ name, attributes }) => {
    open.push({ name, attributes, text: "", children: [] })
  })
  parser.on("text", (text) => {
    if (open.length > 1) open[open.length - 1].text += text
  })
  parser.on("closetag", () => {
    const [element] = open.splice(-1)
    if (open.length === 1) onRecord(element)
    else open.at(-1)?.children.push(element)
  })

  const xml = file.endsWith(".gz") ? createGunzip() : new PassThrough()
  pipeline(createReadStream(file), xml, () => {})
  try {
    for await (const chunk of xml.setEncoding("utf8")) parser.write(chunk)
    parser.close()
  } catch (error) {
    throw new Error(`${path.basename(file)} could not be read: ${messageOf(error)}`)
  }
}

import { parseReadArguments } from "./read-arguments"

const parse = (line) => parseReadArguments(line.split(" ").filter(Boolean))

test("reads the whole picture on Auto in Word mode unless told otherwise", () => {
  expect(parse("page.jpg").job).toMatchObject({
    box: { x: 0, y: 0, w: 1, h: 1 },
    direction: "auto",
    mode: "word",
  })
  expect(
    parse("page.jpg --box 0.1,0.2,0.9,0.3 --direction vertical --mode kanji --json").job,
  ).toMatchObject({
    box: { x: 0.1, y: 0.2, w: 0.9, h: 0.3 },
    direction: "vertical",
    mode: "kanji",
    json: true,
  })
})

test.each([
  ["", "Usage"],
  ["a.jpg b.jpg", "Usage"],
  ["a.jpg --cases cases.jsonl", "Usage"],
  ["a.jpg --box 10,20,300,40", "fractions 0–1"],
  ["a.jpg --box 0,0,1", "fractions 0–1"],
  ["a.jpg --box ,0,1,1", "fractions 0–1"],
  ["a.jpg --box 0.5,0,0,1", "fractions 0–1"],
  ["a.jpg --direction up", "auto, horizontal, vertical"],
  ["a.jpg --mode kana", "word, kanji"],
  ["--cases cases.jsonl --threads 0", "whole number"],
])("refuses %j", (line, message) => expect(() => parse(line)).toThrow(message))

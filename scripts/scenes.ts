import { parseArgs } from "node:util"
import { z } from "zod"
import { command } from "@/tools/node/command"
import { userPath } from "@/tools/node/paths"
import { SPLIT } from "@/tools/train/scenes/fonts"
import { KIND_NAMES } from "@/tools/train/scenes/scene"
import { writeScenes } from "@/tools/train/scenes/scene-set"

const USAGE = `Usage: npm run scenes -- FOLDER [--split training|held-out] [--count N] [--seed N] [--kind KIND]...
Kinds: ${KIND_NAMES.join(", ")}`

const OPTIONS = z.object({
  split: SPLIT.default("training"),
  count: z.coerce.number().int().positive().default(1000),
  seed: z.coerce.number().int().positive().default(1),
  kind: z.array(z.enum(KIND_NAMES)).optional(),
})

command(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      split: { type: "string" },
      count: { type: "string" },
      seed: { type: "string" },
      kind: { type: "string", multiple: true },
    },
  })
  const { data } = OPTIONS.safeParse(values)
  if (!data || positionals.length !== 1) throw new Error(USAGE)
  await writeScenes(userPath(positionals[0]), { ...data, kinds: data.kind })
})

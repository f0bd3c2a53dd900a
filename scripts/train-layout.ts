import { command } from "@/tools/node/command"
import { TRAININGS } from "@/tools/train/layout/train"

command(async () => {
  const training = Object.entries(TRAININGS).find(([name]) => name === process.argv[2])
  if (!training)
    throw new Error(`Usage: npm run train:layout -- ${Object.keys(TRAININGS).join("|")}`)
  await training[1]()
})

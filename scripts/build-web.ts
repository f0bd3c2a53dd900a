import { exportSite } from "@/tools/browser/site"
import { command } from "@/tools/node/command"

command(() => exportSite("dist"))

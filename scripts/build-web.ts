import { exportSite } from "@/tools/browser/export-site"
import { command } from "@/tools/node/command"

command(() => exportSite("dist"))

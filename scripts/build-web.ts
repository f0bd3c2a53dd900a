import { exportSite } from "./browser/export-site"
import { command } from "./command"

command(() => exportSite("dist"))

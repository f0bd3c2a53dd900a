import { exportSite } from "@/tools/browser/export-site"
import { TEST_SITE } from "@/tools/browser/site"

export default () => exportSite(TEST_SITE)

import { exportSite } from "@/scripts/browser/export-site"
import { TEST_SITE } from "@/scripts/browser/site"

export default () => exportSite(TEST_SITE)

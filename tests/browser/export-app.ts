import { exportSite, TEST_SITE } from "@/tools/browser/site"

export default () => exportSite(TEST_SITE)

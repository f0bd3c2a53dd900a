import { launchedByShare } from "@/lib/pictures/inbound-share"

/** Both phones announce a share by opening `<scheme>://expo-sharing`, which carries no data. */
const SHARE_LINK = /^[^/]*\/*expo-sharing(?:[/?]|$)/

export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  return SHARE_LINK.test(path) || (initial && launchedByShare()) ? "/share" : path
}

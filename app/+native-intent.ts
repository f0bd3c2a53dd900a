/** Both phones announce a share by opening `<scheme>://expo-sharing`, which carries no data. */
const SHARE_LINK = /^[^/]*\/*expo-sharing(?:[/?]|$)/

export function redirectSystemPath({ path }: { path: string }): string {
  return SHARE_LINK.test(path) ? "/share" : path
}

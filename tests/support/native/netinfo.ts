/** The native half only, so the library's own probe of the internet would run if it were left on. */
export default {
  configure() {},
  getCurrentState: jest.fn(async () => ({ type: "wifi", isConnected: true })),
  eventEmitter: { addListener: () => ({ remove() {} }) },
}

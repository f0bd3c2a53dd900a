const { TestEnvironment } = require("jest-environment-node")

/** Native addons (ONNX Runtime, libsql) only accept and return typed arrays of Node's own realm. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup()
    Object.assign(this.global, { ArrayBuffer, Uint8Array, Int32Array, Float32Array, BigInt64Array })
  }
}

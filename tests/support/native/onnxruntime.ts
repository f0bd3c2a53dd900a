/** The native half only, over Node's ONNX Runtime. The package's own JavaScript runs on top. */
import { binding } from "onnxruntime-node/dist/binding"

/** Tests set these. `loading` holds the models back, and `failure` is what the next run meets. */
export const phoneRuntime = { loading: Promise.resolve(), failure: null, sessionOptions: [] }

/** A phone rejects with the bare message. */
async function offThread(work) {
  await new Promise(setImmediate)
  try {
    return work()
  } catch (error) {
    throw error.message
  }
}

/** A phone reads a tensor from the start of its buffer, whatever its `byteOffset`. */
function asPhonesRead({ type, dims, cpuData }) {
  return {
    type,
    dims,
    location: "cpu",
    data: new cpuData.constructor(cpuData.buffer, 0, cpuData.length),
  }
}

function createInferenceSession() {
  const session = new binding.InferenceSession()
  return {
    async loadModel(address, options) {
      phoneRuntime.sessionOptions.push(options)
      await phoneRuntime.loading
      // The scheme is cut off, and nothing is decoded.
      const file = address.replace(/^file:(\/\/)?/, "")
      await offThread(() => session.loadModel(file, { intraOpNumThreads: 1 }))
      this.inputMetadata = session.inputMetadata
      this.outputMetadata = session.outputMetadata
    },
    run: (feeds, fetches) =>
      // Inputs are not copied, so they are read only now.
      offThread(() => {
        if (phoneRuntime.failure) throw new Error(phoneRuntime.failure)
        const inputs = Object.entries(feeds).map(([name, tensor]) => [name, asPhonesRead(tensor)])
        return session.run(Object.fromEntries(inputs), fetches, {})
      }),
  }
}

export function install() {
  globalThis.OrtApi = {
    listSupportedBackends: () => [{ name: "cpu" }],
    initOrtOnce: binding.initOrtOnce,
    createInferenceSession,
  }
  return true
}

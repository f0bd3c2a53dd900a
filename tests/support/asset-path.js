/** A Jest transform: requiring a model or the dictionary gives its path. */
module.exports = {
  process: (_source, file) => ({ code: `module.exports = ${JSON.stringify(file)}` }),
}

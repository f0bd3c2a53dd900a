// fontkit is an ES module that uses import.meta, which Jest cannot load, so Node loads it instead.
module.exports = process.getBuiltinModule("node:module").createRequire(__filename)("fontkit")

const { availableParallelism } = require("node:os")
const { transformIgnorePatterns } = require("jest-expo/jest-preset")

const ONLY_ES_MODULES = [
  "@noble/hashes",
  "@paralleldrive/cuid2",
  "bignumber.js",
  "onnxruntime-react-native",
]
const testEnvironment = "<rootDir>/tests/support/node-environment.js"
const projectRoot = { "^@/(.*)$": "<rootDir>/$1" }

/** `*.test.tsx` files render components, once as each phone would. */
function phoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.tsx"],
    testEnvironment,
    testEnvironmentOptions: { customExportConditions: ["require", "react-native"] },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/phone-setup.ts"],
    transform: { "\\.(onnx|bin|db)$": "<rootDir>/tests/support/asset-path.js" },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ONLY_ES_MODULES.join("|")}|`),
    ),
    moduleNameMapper: {
      "\\.css$": "<rootDir>/tests/support/no-styles.ts",
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
      ...projectRoot,
    },
  }
}

module.exports = {
  // On a fresh clone, the first test of a screen also waits while React Native is compiled.
  testTimeout: 180_000,
  // Left to itself, Jest takes only one of two cores.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {
      displayName: "logic",
      testEnvironment,
      testMatch: ["<rootDir>/**/*.test.ts"],
      moduleNameMapper: { "^fontkit$": "<rootDir>/tests/support/fontkit.js", ...projectRoot },
    },
    phoneProject("android"),
    phoneProject("ios"),
  ],
}

const projectRoot = { "^@/(.*)$": "<rootDir>/$1" }

/** `*.test.tsx` files render components, once as each phone would. */
function phoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.tsx"],
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/tests/support/phone-setup.ts",
    ],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/tests/support/no-styles.ts",
      "^lucide-react-native/icons/(.*)$":
        "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
      ...projectRoot,
    },
  }
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "logic",
      testEnvironment: "<rootDir>/tests/support/node-environment.js",
      testMatch: ["<rootDir>/**/*.test.ts"],
      moduleNameMapper: projectRoot,
    },
    phoneProject("android"),
    phoneProject("ios"),
  ],
}

import { defineConfig } from "@playwright/test"

export default defineConfig({
  testDir: "tests/browser",
  globalSetup: "./tests/browser/export-app.ts",
  // Each test runs the real models, which want a core to themselves.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 45_000 },
  forbidOnly: true,
  reporter: "list",
})

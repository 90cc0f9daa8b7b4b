const { defineConfig } = require('@playwright/test');

const port = process.env.TEST_PORT ?? '8123';
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  testDir: 'test/browser',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { baseURL },
  projects: [
    // Sound runs in real time, so these have the processor to themselves.
    // Chromium's fake microphone still drops samples now and then, which rightly restarts a hold.
    { name: 'live', testIgnore: '**/walks/**', workers: 1, retries: 1 },
    {
      name: 'walks',
      testMatch: '**/walks/*.spec.ts',
      dependencies: ['live'],
      fullyParallel: true,
      timeout: 900_000,
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: `${baseURL}/dev/index.bundle?platform=web&dev=true&minify=false`,
    reuseExistingServer: Boolean(process.env.TEST_PORT),
    timeout: 600_000,
  },
});

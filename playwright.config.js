const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./scripts/findChromium');

const port = Number(process.env.PREVIEW_PORT ?? 4173);
// Set PREVIEW_URL to test against a running `npm run dev` and skip the export.
const runningPreviewUrl = process.env.PREVIEW_URL;
const baseURL = runningPreviewUrl ?? `http://127.0.0.1:${port}`;

const CHROMIUM_ARGS = [
  // Blocks other hosts without request interception, which would turn off the HTTP and code caches.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  // Without a GPU, emulating one takes more CPU time than software compositing.
  '--disable-gpu',
];

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // A new context per test costs about a second. The app's only state is localStorage and IndexedDB, which are cleared.
    reuseContext: true,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGS },
  },
  projects: [
    { name: 'app', testDir: 'test/e2e', testMatch: '**/*.spec.js' },
    { name: 'real', testDir: 'test/real', testMatch: '**/*.spec.js', timeout: 600_000 },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : { command: `npm run build:preview && node scripts/servePreview.js ${port}`, url: baseURL, timeout: 600_000 },
});

import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 4173;

export default defineConfig({
  outputDir: 'dist/playwright',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e',
      testMatch: 'screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
    { name: 'bench', testDir: 'bench', testMatch: 'screens.bench.ts' },
  ],
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    launchOptions: { executablePath: which.sync('chromium') },
  },
  webServer: {
    command: `sirv dist/preview --host 127.0.0.1 --port ${PORT} --quiet`,
    port: PORT,
  },
});

import { defineConfig } from '@playwright/test';

import { systemChromium } from '../../scripts/chromium.mjs';

export default defineConfig({
  outputDir: '../../.cache/playwright',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 90000,
  expect: { timeout: 20000 },
  use: { launchOptions: systemChromium(), viewport: { width: 390, height: 844 } },
});

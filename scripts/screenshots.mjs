// Captures docs/screenshots/*.png from the built preview.
import { chromium } from '@playwright/test';

import { SCENES, stage } from '../test/browser/scenes.mjs';
import { systemChromium } from './chromium.mjs';
import { servePreview } from './servePreview.mjs';

const OUTPUT_DIRECTORY = 'docs/screenshots';
const ANIMATION_DURATION_MS = 700;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const TABLET_VIEWPORT = { width: 1180, height: 820 };

const MONTAGES = [
  {
    fileName: 'phone-dark.png',
    pageOptions: { viewport: PHONE_VIEWPORT, colorScheme: 'dark' },
    sceneNames: ['home', 'daf-running', 'paced', 'onset-gentle', 'reader'],
  },
  {
    fileName: 'phone-light.png',
    pageOptions: { viewport: PHONE_VIEWPORT, colorScheme: 'light' },
    sceneNames: ['calibration-measured', 'onset-list', 'read-list', 'log', 'settings'],
  },
  {
    fileName: 'tablet.png',
    pageOptions: { viewport: TABLET_VIEWPORT, colorScheme: 'light' },
    sceneNames: ['paced', 'reader-daf'],
  },
];

async function captureScene(context, sceneName) {
  const page = await context.newPage();
  await stage(page, SCENES[sceneName]);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const png = await page.screenshot();
  await page.close();
  return png;
}

async function writeMontage(context, pngs, path) {
  const imageTags = pngs.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  const page = await context.newPage();
  await page.setContent(`
    <style>
      main { display: flex; gap: 16px; width: max-content }
      img { border: 1px solid #8885; border-radius: 24px }
    </style>
    <main>${imageTags.join('')}</main>`);
  await page.locator('main').screenshot({ path, omitBackground: true });
}

const preview = await servePreview();
const browser = await chromium.launch(systemChromium());
try {
  for (const { fileName, pageOptions, sceneNames } of MONTAGES) {
    const context = await browser.newContext({ baseURL: preview.url, ...pageOptions });
    const pngs = [];
    for (const sceneName of sceneNames) pngs.push(await captureScene(context, sceneName));
    await writeMontage(context, pngs, `${OUTPUT_DIRECTORY}/${fileName}`);
  }
} finally {
  await browser.close();
  preview.close();
}

// Captures docs/screenshots/*.png from the built preview.
import { withPreview } from '../bench/support/preview.mjs';
import { SCENES, stage } from '../test/browser/scenes.mjs';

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
    sceneNames: ['texts', 'text', 'log', 'log-entry', 'summary'],
  },
  {
    fileName: 'tablet.png',
    pageOptions: { viewport: TABLET_VIEWPORT, colorScheme: 'light' },
    sceneNames: ['paced', 'reader-daf'],
  },
];

async function captureScene(page, sceneName, { viewport, colorScheme }) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await stage(page, SCENES[sceneName]);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  return page.screenshot();
}

async function writeMontage(page, pngs, path) {
  const imageTags = pngs.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await page.setContent(`
    <style>
      main { display: flex; gap: 16px; width: max-content }
      img { border: 1px solid #8885; border-radius: 24px }
    </style>
    <main>${imageTags.join('')}</main>`);
  await page.locator('main').screenshot({ path, omitBackground: true });
}

for (const { fileName, pageOptions, sceneNames } of MONTAGES) {
  const pngs = [];
  for (const sceneName of sceneNames) {
    pngs.push(await withPreview((page) => captureScene(page, sceneName, pageOptions)));
  }
  await withPreview((page) => writeMontage(page, pngs, `${OUTPUT_DIRECTORY}/${fileName}`));
}

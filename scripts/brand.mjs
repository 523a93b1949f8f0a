// Renders the icons and splash images in assets/ from brand/mark.svg.
import { readFileSync, writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { systemChromium } from './chromium.mjs';

const MARK = readFileSync(new URL('../brand/mark.svg', import.meta.url), 'utf8');

const GLOWING = 'filter: drop-shadow(0 0 4vw #8a63f899)';
const ON_LIGHT = '--highlight: #b9a2ff; --brand: #774fe6; --shade: #552cc6';
const ONE_COLOUR = '--highlight: #fff; --brand: #fff; --shade: #fff';

// An Android launcher shows only the middle 72 dp of an adaptive icon's 108 dp layers.
const ADAPTIVE_SCALE = 72 / 108;
const MARK_WIDTH = 0.72;

const layer = (content, scale, style = '') =>
  `<div style="position: fixed; inset: 0; display: grid; place-content: center;
    grid-template-columns: ${scale * 100}%; ${style}">${content}</div>`;

const BLOOM = `<svg viewBox="0 0 100 100" overflow="visible">
  <circle cx="40" cy="44" r="36" fill="#3b2880" style="filter: blur(19px)" /></svg>`;

const ground = (scale) => layer(BLOOM, scale, 'background: #0d0d11');
// The disc outweighs its echoes, so the mark looks centred a little to the right.
const mark = (scale, style = '') =>
  layer(MARK, MARK_WIDTH * scale, `translate: ${scale}%; ${style}`);

const PICTURES = [
  { name: 'icon', size: 1024, html: ground(1) + mark(1, GLOWING), opaque: true },
  { name: 'adaptive-background', size: 432, html: ground(ADAPTIVE_SCALE), opaque: true },
  { name: 'adaptive-foreground', size: 432, html: mark(ADAPTIVE_SCALE, GLOWING) },
  { name: 'adaptive-monochrome', size: 432, html: mark(ADAPTIVE_SCALE, ONE_COLOUR) },
  { name: 'splash-light', size: 640, html: mark(1, ON_LIGHT) },
  { name: 'splash-dark', size: 640, html: mark(1) },
  { name: 'favicon', size: 48, html: ground(1) + mark(1.2), opaque: true },
];

const browser = await chromium.launch(systemChromium());
try {
  const page = await browser.newPage();
  for (const { name, size, html, opaque } of PICTURES) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(html);
    const png = await page.screenshot({ omitBackground: !opaque });
    writeFileSync(new URL(`../assets/${name}.png`, import.meta.url), png);
  }
} finally {
  await browser.close();
}

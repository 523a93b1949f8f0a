import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './fixtures.mjs';
import { SCENES, stage } from './scenes.mjs';

const SMALL_PHONE = { width: 320, height: 568, colorScheme: 'light' };
const OTHER_VIEWS = [
  { width: 390, height: 844, colorScheme: 'dark' },
  { width: 820, height: 1180, colorScheme: 'light' },
  { width: 1180, height: 820, colorScheme: 'dark' },
];

const MAIN_SCENES = [
  'home',
  'daf-sound',
  'paced-waiting',
  'onset-gentle',
  'reader-daf',
  'text',
  'log',
  'summary',
];
const ALL_SCENES = Object.keys(SCENES);

const SWEEPS = [
  { name: 'on a small phone', sceneNames: MAIN_SCENES, views: [SMALL_PHONE], tag: [] },
  {
    name: 'on phones and tablets',
    sceneNames: ALL_SCENES,
    views: [SMALL_PHONE, ...OTHER_VIEWS],
    tag: '@slow',
  },
  {
    name: 'at 200% text',
    sceneNames: ALL_SCENES,
    views: [SMALL_PHONE],
    textPercent: 200,
    tag: '@slow',
  },
];

function findLayoutFaults() {
  const findFaults = (selector, problem, isFaulty) =>
    [...document.querySelectorAll(selector)]
      .filter((element) => element.checkVisibility())
      .filter(isFaulty)
      .map((element) => `${problem}: ${element.ariaLabel ?? element.textContent}`);
  const controls = 'button, [role=button], [role=switch], [role=slider], [role=tab]';
  return [
    ...findFaults(
      controls,
      'under 48',
      (control) => Math.min(control.offsetWidth, control.offsetHeight) < 48,
    ),
    ...findFaults(`${controls}, [dir=auto], svg`, 'off the side', (element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1;
    }),
  ];
}

async function checkViews(page, views) {
  for (const { colorScheme, ...size } of views) {
    const view = `${size.width} x ${size.height}, ${colorScheme}`;
    await page.setViewportSize(size);
    await page.emulateMedia({ colorScheme });
    await expect.poll(() => page.evaluate(findLayoutFaults), view).toEqual([]);
    await expect.poll(() => findViolations(page), view).toEqual([]);
  }
}

async function findViolations(page) {
  // A phone scrolls by touch, so a scroll view needs no tab stop.
  const axe = new AxeBuilder({ page }).setLegacyMode().disableRules('scrollable-region-focusable');
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const { name, sceneNames, views, textPercent = 100, tag } of SWEEPS) {
  for (const sceneName of sceneNames) {
    test(`${sceneName} is accessible and fits ${name}`, { tag }, async ({ page }) => {
      await stage(page, SCENES[sceneName], { text: textPercent });
      await checkViews(page, views);
    });
  }
}

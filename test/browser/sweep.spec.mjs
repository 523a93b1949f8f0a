import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './fixtures.mjs';
import { SCENES, stage } from './scenes.mjs';

// A phone and a tablet in each theme.
const VIEWS = [
  { width: 390, height: 844, colorScheme: 'dark' },
  { width: 320, height: 568, colorScheme: 'light' },
  { width: 820, height: 1180, colorScheme: 'light' },
  { width: 1180, height: 820, colorScheme: 'dark' },
];

function layoutFaults() {
  const faults = (selector, problem, isFaulty) =>
    [...document.querySelectorAll(selector)]
      .filter((element) => element.checkVisibility())
      .filter(isFaulty)
      .map((element) => `${problem}: ${element.ariaLabel ?? element.textContent}`);
  const controls = 'button, [role=button], [role=switch], [role=slider], [role=tab]';
  return [
    ...faults(
      controls,
      'under 48',
      (control) => Math.min(control.offsetWidth, control.offsetHeight) < 48,
    ),
    ...faults(`${controls}, [dir=auto], svg`, 'off the side', (element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1;
    }),
  ];
}

for (const [name, scene] of Object.entries(SCENES)) {
  test(`${name} is accessible and fits, on phones and tablets in both themes`, async ({ page }) => {
    await stage(page, scene);
    const dialogs = await page.getByRole('dialog').count();
    for (const { colorScheme, ...size } of VIEWS) {
      const view = `${size.width} x ${size.height}, ${colorScheme}`;
      await page.setViewportSize(size);
      await page.emulateMedia({ colorScheme });
      await expect.poll(() => page.evaluate(layoutFaults), view).toEqual([]);
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const found = violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`),
      );
      expect(found, view).toEqual([]);
      await expect(page.getByRole('dialog'), view).toHaveCount(dialogs);
    }
  });
}

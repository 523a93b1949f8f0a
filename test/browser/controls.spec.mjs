import { expect } from '@playwright/test';

import { test } from './fixtures.mjs';
import { button, press, visit } from './scenes.mjs';

async function drag(page, element, fromShare, toShare) {
  const { x, y, width, height } = await element.boundingBox();
  await page.mouse.move(x + width * fromShare, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * toShare, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

const positions = (elements) =>
  elements.evaluateAll((all) =>
    all.map((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return [x + width / 2, y + height / 2].map((centre) => centre.toFixed(1));
    }),
  );

test('the delay follows a finger and the keyboard', async ({ page }) => {
  await visit(page, '/daf');
  const [slider, value] = [
    page.getByRole('slider', { name: 'Delay' }),
    page.getByTestId('delay-value'),
  ];
  await drag(page, slider, 0.2, 1.2);
  await expect(value).toHaveText('250');
  await slider.press('ArrowLeft');
  await expect(value).toHaveText('245');
  await slider.press('Home');
  await expect(value).toHaveText('25');
  await slider.click();
  await expect(value).toHaveText(/^13[78]$/);
});

test('a swipe deletes one session, and Undo brings it back', async ({ page }) => {
  await visit(page, '/log?log=two-days');
  const entries = page.getByTestId('log-entry').filter({ visible: true });
  await expect(entries).toHaveCount(2);
  await drag(page, entries.first(), 0.9, 0.2);
  await expect(entries).toHaveCount(1);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await press(page, 'Undo');
  await expect(entries).toHaveCount(2);
  expect((await positions(entries)).map(([x]) => x)).toEqual(['195.0', '195.0']);
});

test('the log list stays virtualised when it updates on an inactive screen', async ({ page }) => {
  await visit(page, '/log?log=decade');
  await page.getByTestId('log-entry').first().click();
  await press(page, 'Delete session');
  await page.getByRole('tab', { name: 'Home' }).click();
  await press(page, /^DAF/, 'Undo');
  await expect(page.getByText('Session restored')).toBeVisible();
  expect(await page.getByTestId('log-entry').count()).toBeLessThan(30);
});

for (const [path, opener] of [
  ['/daf', 'About DAF'],
  ['/log?log=week', 'Clear all'],
]) {
  test(`"${opener}" takes the focus and gives it back`, async ({ page }) => {
    await visit(page, path);
    await button(page, opener).press('Enter');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
    await expect(page.getByRole('dialog').getByRole('heading').first()).toBeInViewport({
      ratio: 1,
    });
    await page.keyboard.press('Escape');
    await expect(button(page, opener)).toBeFocused();
    await press(page, opener);
    await page.mouse.click(200, 20);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
}

for (const path of ['/daf', '/paced', '/read/not-the-usual']) {
  test(`starting ${path} moves no control`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await visit(page, path);
    const controls = page
      .locator('button, [role=slider], [role=switch]')
      .filter({ visible: true, hasNotText: 'Calibrate' });
    await expect(button(page, 'Start')).toBeInViewport({ ratio: 1 });
    const before = await positions(controls);
    await press(page, 'Start');
    await expect(page.getByRole('timer')).not.toHaveText('00:00');
    expect(await positions(controls)).toEqual(before);
  });
}

for (const [path, caption] of [
  ['/read/not-the-usual', 'Level 1 · Everyday'],
  ['/onset/soft-breath', 'Exercise 1 · Breath'],
]) {
  test(`a 200% caption keeps the timer of ${path} in the viewport`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await visit(page, path);
    await page.getByText(caption).evaluate((element) => (element.style.zoom = 2));
    await expect(page.getByRole('timer')).toBeInViewport({ ratio: 1 });
  });
}

test('the Reader scrolls after the word, with Reduce Motion too', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await visit(page, '/read/ferry-in-the-fog');
  const word = page.getByTestId('active-word');
  await page.getByText('sandwiches.', { exact: true }).click();
  await press(page, ...Array(6).fill('Back a sentence'), 'Resume');
  await expect(word).not.toHaveText(await word.textContent());
  await expect(word).toBeInViewport({ ratio: 1 });
});

test('the panel drives the stand-ins, and a reinstall keeps only the store account', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await visit(page, '/unlock?panel=1&log=two-days');
  await expect(page.getByText('streak 2, 0 min today')).toBeVisible();
  await press(page, 'Buy for £9.99', 'bluetooth');
  await expect(page.getByText('Bluetooth', { exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await press(page, 'afresh', 'Restore');
  await expect(page.getByText('Unlocked', { exact: true })).toBeVisible();
  await expect(page.getByText('streak 0, 0 min today')).toBeVisible();
});

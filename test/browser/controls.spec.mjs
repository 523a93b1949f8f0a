import { expect } from '@playwright/test';

import { test } from './fixtures.mjs';
import { button, press, SCENES, stage, visit } from './scenes.mjs';

async function drag(page, element, fromRatio, toRatio) {
  const { x, y, width, height } = await element.boundingBox();
  await page.mouse.move(x + width * fromRatio, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * toRatio, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

const getCentres = (elements) =>
  elements.evaluateAll((all) =>
    all.map((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return [x + width / 2, y + height / 2].map((centre) => centre.toFixed(1));
    }),
  );

const slider = (page, name) => page.getByRole('slider', { name });
const getStoredSettings = (page) => page.evaluate(() => localStorage.getItem('settings'));

/** Two clicks at one point, whatever is there by the second. */
async function doubleTap(page, element) {
  const { x, y, width, height } = await element.boundingBox();
  for (let index = 0; index < 2; index++) await page.mouse.click(x + width / 2, y + height / 2);
}

test('the delay follows a drag', async ({ page }) => {
  await visit(page, '/daf');
  await drag(page, slider(page, 'Delay'), 0.2, 1.2);
  await expect(page.getByTestId('delay-value')).toHaveText('250');
});

test('the delay follows a tap on its track', async ({ page }) => {
  await visit(page, '/daf');
  await slider(page, 'Delay').click();
  await expect(page.getByTestId('delay-value')).toHaveText(/^13[78]$/);
});

test('a drag is stored only on release', async ({ page }) => {
  await visit(page, '/daf');
  await slider(page, 'Delay').hover();
  await page.mouse.down();
  await page.mouse.move(390, (await slider(page, 'Delay').boundingBox()).y + 24, { steps: 8 });
  await expect(page.getByTestId('delay-value')).toHaveText('250');
  expect(await getStoredSettings(page)).toBeNull();
  await page.mouse.up();
  await expect.poll(() => getStoredSettings(page)).toContain('"dafDelayMs":250');
});

test('Level ignores a tap and a drag on its track', async ({ page }) => {
  await visit(page, '/daf');
  await drag(page, slider(page, 'Level'), 0.9, 0.9);
  await drag(page, slider(page, 'Level'), 0.75, 0.95);
  await expect(slider(page, 'Level')).toHaveAttribute('aria-valuenow', '0');
});

test('Level follows a drag of its thumb', async ({ page }) => {
  await visit(page, '/daf');
  await drag(page, slider(page, 'Level'), 0.36, -0.2);
  await expect(slider(page, 'Level')).toHaveAttribute('aria-valuenow', '-12');
});

for (const [path, listTitle] of [
  ['/read/not-the-usual', 'Read aloud'],
  ['/onset/soft-breath', 'Easy onset'],
]) {
  test(`a double tap on Finish in ${path} opens nothing beneath`, async ({ page }) => {
    await visit(page, path);
    await page.clock.install();
    await page.clock.pauseAt(Date.now() + 60000);
    await doubleTap(page, button(page, 'Finish'));
    await page.clock.resume();
    await expect(page.getByRole('heading', { name: listTitle })).toBeVisible();
  });
}

test('a swipe deletes one session, and Undo brings it back', async ({ page }) => {
  await visit(page, '/log?log=two-days');
  const entries = page.getByTestId('log-entry').filter({ visible: true });
  await expect(entries).toHaveCount(2);
  await drag(page, entries.first(), 0.9, 0.2);
  await expect(entries).toHaveCount(1);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await press(page, 'Undo');
  await expect(entries).toHaveCount(2);
  expect((await getCentres(entries)).map(([x]) => x)).toEqual(['195.0', '195.0']);
});

test('the log list stays virtualised when it updates on an inactive screen', async ({ page }) => {
  await visit(page, '/log?log=decade');
  await page.getByTestId('log-entry').first().click();
  await press(page, 'Delete session');
  await page.getByRole('tab', { name: 'Home' }).click();
  await press(page, /^DAF\./, 'Undo');
  await expect(page.getByText('Session restored')).toBeVisible();
  expect(await page.getByTestId('log-entry').count()).toBeLessThan(30);
});

test('a tap on the backdrop closes a sheet', async ({ page }) => {
  await visit(page, '/daf');
  await press(page, 'Sound', 'Pitch off');
  await page.mouse.click(200, 20);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a sheet stays open through a rotation', async ({ page }) => {
  await visit(page, '/daf');
  await press(page, 'Sound', 'Pitch off');
  await page.setViewportSize({ width: 844, height: 390 });
  await press(page, '3 semitones lower');
  await expect(button(page, 'Close')).toBeInViewport();
});

test('a sheet can be reopened after it closes', async ({ page }) => {
  await visit(page, '/daf');
  await press(page, 'Sound', 'Close', 'Sound', '6 semitones higher');
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await expect(button(page, '6 semitones higher')).toHaveAttribute('aria-pressed', 'true');
});

for (const path of ['/daf', '/paced', '/read/not-the-usual']) {
  test(`starting ${path} moves no control`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await visit(page, path);
    const controls = page
      .locator('button, [role=slider], [role=switch]')
      .filter({ visible: true, hasNotText: 'Calibrate' });
    await expect(button(page, 'Start')).toBeInViewport({ ratio: 1 });
    const before = await getCentres(controls);
    await press(page, 'Start');
    await expect(page.getByRole('timer')).not.toHaveText('00:00');
    expect(await getCentres(controls)).toEqual(before);
  });
}

test('the onset verdict stays in view at 200% text on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await stage(page, SCENES['onset-sudden'], { text: 200 });
  await expect(page.getByTestId('onset-verdict')).toBeInViewport({ ratio: 1 });
});

test('a long sentence and the next one fit at 360 x 640', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await stage(page, SCENES['paced-long']);
  await expect(page.getByRole('group', { name: /^Next:/ })).toBeInViewport({ ratio: 1 });
});

test('a toast on Home is clear of the title', async ({ page }) => {
  await visit(page, '/paced');
  await press(page, 'Start', 'Back');
  const title = await page.getByRole('heading', { name: 'Andante' }).boundingBox();
  expect((await page.getByRole('status').boundingBox()).y).toBeGreaterThan(title.y + title.height);
});

test('the answer to Restore is clear of the tab bar at 375 x 667', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await visit(page, '/settings');
  await press(page, 'Restore');
  const tabBar = await page.getByRole('tablist').boundingBox();
  const getAnswerBottom = () =>
    page.getByRole('alert').evaluate((alert) => alert.getBoundingClientRect().bottom);
  await expect.poll(getAnswerBottom).toBeLessThan(tabBar.y);
});

test('the answer to Buy is in view in landscape', async ({ page }) => {
  await page.setViewportSize({ width: 667, height: 375 });
  await visit(page, '/unlock?store=pending');
  await press(page, 'Buy for £9.99');
  await expect(page.getByText('Waiting for approval')).toBeInViewport({ ratio: 1 });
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

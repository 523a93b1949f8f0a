import { test as base, expect } from '@playwright/test';

import { servePreview } from '../../scripts/servePreview.mjs';

/** Every test fails on a console error, or on a request for anything but the preview's files. */
export const test = base.extend({
  baseURL: async ({ browserName: _ }, provide) => {
    const preview = await servePreview();
    await provide(preview.url);
    preview.close();
  },
  page: async ({ page, baseURL }, provide) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('request', (request) => {
      const isOwnFile = request.url().startsWith(baseURL) && request.method() === 'GET';
      if (!isOwnFile) faults.push(request.url());
    });
    await provide(page);
    expect(faults).toEqual([]);
  },
});

import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Every test also fails on an uncaught error, and on a request that leaves the preview's origin. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const faults: string[] = [];
    page.on('pageerror', error => faults.push(`Uncaught error: ${error.stack ?? error.message}`));
    page.on('request', request => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) faults.push(`Request to ${url.href}`);
    });
    await runTest(page);
    expect(faults).toEqual([]);
  },
});

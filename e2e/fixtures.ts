import { test as baseTest, expect } from '@playwright/test';

/** Tuesday 12 January 2027 at 11:30 in London, as in the Jest tests. */
const START_TIME = '2027-01-12T11:30:00Z';

/** Its page starts at `START_TIME`, and an uncaught error in the page fails the test. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    // The clock keeps running: animations measure their progress with Date.now.
    await page.clock.setSystemTime(START_TIME);
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

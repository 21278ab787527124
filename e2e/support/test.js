import { test as base } from '@playwright/test';

export { expect } from '@playwright/test';

export const test = base.extend({
  /** A page in a separate browser profile: another person's phone. */
  async otherPage({ browser }, runTest) {
    const context = await browser.newContext();
    await runTest(await context.newPage());
    await context.close();
  },
});

/** Starts the clock on a day when every specimen is valid. */
export const setSpecimenDate = (page) =>
  page.clock.install({ time: new Date('2027-01-08T12:00:00-05:00') });

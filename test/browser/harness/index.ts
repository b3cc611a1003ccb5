import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './app-driver';

export { expect };

/** Adds the `app` fixture. An uncaught error in the page fails the test. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const app = new AppDriver(page);
    await runTest(app);
    const errorsBeforeClose = [...pageErrors];
    await app.close();
    expect(errorsBeforeClose).toEqual([]);
  },
});

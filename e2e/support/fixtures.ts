import { test as baseTest, expect } from '@playwright/test';
import { createAppDriver, type AppDriver } from '@/e2e/support/app-driver';

const DEV_API_PORT = '3000';

export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, provide) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    // A test is offline unless it starts its own API, even while `npm run dev` is running.
    await page.route(
      (url) => url.port === DEV_API_PORT,
      (route) => route.abort(),
    );

    await provide(createAppDriver(page));

    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});

export { expect };

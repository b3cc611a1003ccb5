import { chromium } from '@playwright/test';
import { AppDriver } from './app-driver';
import { getLaunchOptions } from './chromium';

/** Gives a script outside Playwright's runner a driver on a phone-sized page. */
export async function withApp<Value>(task: (app: AppDriver) => Promise<Value>): Promise<Value> {
  const browser = await chromium.launch(getLaunchOptions());
  const app = new AppDriver(await browser.newPage({ viewport: { width: 390, height: 844 } }));
  try {
    return await task(app);
  } finally {
    await browser.close();
    await app.close();
  }
}

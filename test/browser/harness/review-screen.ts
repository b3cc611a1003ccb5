import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'input, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';
const SCREENSHOT_SIZES = (process.env.SCREENSHOT_SIZES ?? '390x1400,1180x820').split(',');
/** Lets a resize or a theme change finish drawing. */
const SCREENSHOT_DELAY_MS = 300;

async function listAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.replace(/ class="[^"]*"/g, '').slice(0, 200)}`),
  );
}

function listSmallControls(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => {
            const { width, height } = control.getBoundingClientRect();
            return Math.round(Math.min(width, height)) < minSize;
          })
          .map((control) => control.getAttribute('aria-label') ?? control.outerHTML),
      MIN_TARGET_SIZE,
    );
}

async function saveScreenshots(page: Page, pathPrefix: string) {
  const initialSize = page.viewportSize()!;
  for (const size of SCREENSHOT_SIZES) {
    const [width, height] = size.split('x').map(Number);
    await page.setViewportSize({ width: width!, height: height! });
    await page.waitForTimeout(SCREENSHOT_DELAY_MS);
    await page.screenshot({ path: `${pathPrefix}-${width}.png` });
  }
  await page.setViewportSize(initialSize);
  await page.waitForTimeout(SCREENSHOT_DELAY_MS);
}

export async function reviewScreen(page: Page, name: string) {
  // A modal has no dialog role while it fades in or out.
  await expect(page.locator('[aria-modal]:not([role=dialog])')).toHaveCount(0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => controls.dispatchMediaChanges());
    await page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
    if (process.env.SCREENSHOT_DIRECTORY) {
      await saveScreenshots(page, join(process.env.SCREENSHOT_DIRECTORY, `${name}-${colorScheme}`));
    }
    expect.soft(await listAxeViolations(page), `axe on ${name} (${colorScheme})`).toEqual([]);
  }
  expect.soft(await listSmallControls(page), `small controls on ${name}`).toEqual([]);
}

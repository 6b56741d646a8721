import { setTimeout as waitMilliseconds } from 'node:timers/promises';
import { expect, type Locator, type Page } from '@playwright/test';

const POLL_INTERVAL_MS = 400;
/** The main thread counts as idle below this much work in one interval. */
const IDLE_THRESHOLD_MS = 25;
/** Outlasts the fake camera's delay, during which the thread is idle too. */
const IDLE_INTERVAL_COUNT = 3;

/** Times actions in the page. No locator runs during one, since locators share its main thread. */
export async function createStopwatch(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable');
  await page.addInitScript(() => {
    window.longTaskDurations = [];
    new PerformanceObserver((list) => {
      window.longTaskDurations.push(...list.getEntries().map(({ duration }) => duration));
    }).observe({ type: 'longtask' });
  });
  const rows = [];

  const readBusyMs = async () => {
    const { metrics } = await session.send('Performance.getMetrics');
    return metrics.find(({ name }) => name === 'TaskDuration').value * 1000;
  };

  const waitUntilIdle = async () => {
    let busyMs = await readBusyMs();
    for (let idleCount = 0; idleCount < IDLE_INTERVAL_COUNT;) {
      await waitMilliseconds(POLL_INTERVAL_MS);
      const previousBusyMs = busyMs;
      busyMs = await readBusyMs();
      idleCount = busyMs - previousBusyMs < IDLE_THRESHOLD_MS ? idleCount + 1 : 0;
    }
    return busyMs;
  };

  const measureAction = async (action: string, act: () => Promise<unknown>, outcome: Locator) => {
    const startMs = await waitUntilIdle();
    await page.evaluate(() => (window.longTaskDurations = []));
    await act();
    const busyMs = Math.round((await waitUntilIdle()) - startMs);
    const longestMs = await page.evaluate(() => Math.max(0, ...window.longTaskDurations));
    await expect(outcome.first()).toBeVisible();
    // The browser reports only tasks of 50 ms or more.
    rows.push({ action, busyMs, longestTaskMs: longestMs || '<50' });
  };

  const measureTap = async (action: string, target: Locator, outcome: Locator) => {
    await target.first().click({ trial: true });
    const { x, y, width, height } = await target.first().boundingBox();
    await measureAction(action, () => page.mouse.click(x + width / 2, y + height / 2), outcome);
  };

  return { rows, measureAction, measureTap };
}

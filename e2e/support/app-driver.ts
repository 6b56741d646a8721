import { expect, test, type Page } from '@playwright/test';
import { listAccessibilityFaults } from '@/e2e/support/list-accessibility-faults';

export interface LaunchOptions {
  readonly path?: string;
  /** Starts with nothing stored, at the walkthrough. */
  readonly isFreshInstall?: boolean;
  /** Records by store name, such as `{ palette: [hall] }`. */
  readonly records?: Record<string, readonly { id: string }[]>;
  /** Values by store name. `settings` is merged into the defaults. */
  readonly values?: Record<string, unknown>;
  /** Partial stand-in state by dev store name, such as `{ camera: { light: 'dim' } }`. */
  readonly dev?: Record<string, object>;
}

const DEFAULT_SETTINGS = { hasFinishedWalkthrough: true, unitSystem: null, studioName: '' };

function createStorageEntries({
  isFreshInstall,
  records = {},
  values = {},
  dev = {},
}: LaunchOptions) {
  const settings = { ...DEFAULT_SETTINGS, ...(values.settings as object) };
  return [
    ...Object.entries(records).flatMap(([name, items]) =>
      items.map((data) => [`${name}/${data.id}`, { version: 1, data }]),
    ),
    ...Object.entries(isFreshInstall ? values : { ...values, settings }).map(([name, data]) => [
      `${name}/value`,
      { version: 1, data },
    ]),
    ...Object.entries(dev).map(([name, state]) => [`dev/${name}`, { version: 0, state }]),
  ].map(([key, value]) => [key as string, JSON.stringify(value)]);
}

export function createAppDriver(page: Page) {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });

  const openDevControls = async (runActions: () => Promise<unknown>) => {
    await page.getByTestId('dev-handle').click();
    await runActions();
    await getButton('Hide dev controls').click();
  };

  return {
    getButton,
    openDevControls,

    /** Matches visible text only, since the screens under the top one stay in the document. */
    getText: (text: string | RegExp) => page.getByText(text).filter({ visible: true }),

    tapButton: (name: string | RegExp) => getButton(name).click(),

    openTab: (name: string) => page.getByRole('tab', { name }).click(),

    /** Seeds the storage once, so that `page.reload()` is a relaunch. */
    async launch(options: LaunchOptions = {}) {
      const insets = page.viewportSize()!.height > 700 ? { top: 47, bottom: 34 } : { top: 20 };
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.addInitScript((entries) => {
        if (window !== window.top || sessionStorage.getItem('isSeeded')) return;
        sessionStorage.setItem('isSeeded', 'true');
        for (const [key, value] of entries) localStorage.setItem(key, value);
      }, createStorageEntries(options));
      await page.goto(options.path ?? '/');
    },

    /** Picks dev control options by label, such as `{ Storage: 'Writes fail' }`. */
    setDevControls: (optionsByControl: Record<string, string>) =>
      openDevControls(async () => {
        for (const [control, option] of Object.entries(optionsByControl)) {
          await page
            .getByTestId('dev-controls')
            .getByRole('radiogroup', { name: control, exact: true })
            .getByRole('radio', { name: option, exact: true })
            .click();
        }
      }),

    setAppState: (appState: 'active' | 'background') =>
      page.evaluate(
        async (value) => {
          Object.defineProperty(document, 'visibilityState', { value, configurable: true });
          document.dispatchEvent(new Event('visibilitychange'));
          await new Promise(requestAnimationFrame);
        },
        appState === 'active' ? 'visible' : 'hidden',
      ),

    /** Reads what a store has persisted. A value store has one row. */
    readRows: (storeName: string) =>
      page.evaluate(
        (prefix) =>
          Object.entries(localStorage)
            .filter(([key]) => key.startsWith(prefix))
            .map(([, text]) => JSON.parse(text).data),
        `${storeName}/`,
      ),

    readDevState: (name: string) =>
      page.evaluate((key) => JSON.parse(localStorage.getItem(key) ?? '{}').state, `dev/${name}`),

    /** Saves `screenshots/<width>/<name>.png`, and fails on a serious axe violation or a small target. */
    async captureScreen(name: string) {
      // Deferred sections render after the rest of a screen.
      await page.evaluate(() => new Promise((resolve) => requestIdleCallback(() => resolve(null))));
      await page.screenshot({
        path: `screenshots/${page.viewportSize()!.width}/${name}.png`,
        style: '[data-testid="dev-handle"] { display: none !important; }',
      });
      const faults = await listAccessibilityFaults(page);
      expect.soft(faults, `${name} in ${test.info().project.name}`).toEqual([]);
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { MIN_TARGET_PT } from '@/constants/design';

const CONTROL_SELECTOR =
  'button, input, [role="button"], [role="checkbox"], [role="radio"], [role="tab"]';

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
}

function listSmallTargets(page: Page) {
  return page
    .getByTestId('app')
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(
            (control) => `target under ${minSize} pt: ${control.ariaLabel ?? control.innerText}`,
          ),
      MIN_TARGET_PT,
    );
}

export async function listAccessibilityFaults(page: Page) {
  return [...(await listSeriousViolations(page)), ...(await listSmallTargets(page))];
}

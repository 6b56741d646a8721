import type { AppDriver, LaunchOptions } from '@/e2e/support/app-driver';
import { launchWithBilling } from '@/e2e/support/plus-seeds';

export const CAVERN_CLAY_ID = 'sherwin-williams-sw-7701';
export const AGREEABLE_GRAY_ID = 'sherwin-williams-sw-7029';
export const WINDY_BLUE_ID = 'sherwin-williams-sw-6240';
/** Sherwin-Williams Celestial, whose ΔE from Windy Blue varies by 2.1 across the lights. */
export const CELESTIAL_HEX = '#97B3D0';

export function launchWithPlus(app: AppDriver, path: string, options: LaunchOptions = {}) {
  return launchWithBilling(app, path, { plan: 'lifetime' }, options);
}

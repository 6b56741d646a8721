import type { CameraSettings } from '@/dev/camera/camera-settings';
import type { AppDriver, LaunchOptions } from '@/e2e/support/app-driver';
import { expect } from '@/e2e/support/fixtures';

/** Opens the Scan tab with camera access granted. */
export function launchScan(
  app: AppDriver,
  camera: Partial<CameraSettings> = {},
  options: LaunchOptions = {},
) {
  return app.launch({
    ...options,
    dev: { ...options.dev, camera: { permission: 'granted', ...camera } },
  });
}

export async function calibrateWithPaper(app: AppDriver) {
  await app.tapButton('Calibrate');
  await app.tapButton('Read the paper');
  await expect(app.getText('Slide the paper away and capture.')).toBeVisible();
}

export async function openPermissionCard(app: AppDriver) {
  for (let cardIndex = 0; cardIndex < 3; cardIndex++) await app.tapButton('Next');
}

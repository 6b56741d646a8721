import { resetCalibration } from '@/hooks/scan/reset-calibration';
import { useScanSessionStore } from '@/store/scan-session-store';
import { scanStore } from '@/store/scan-store';
import { torchCalibrationStore } from '@/store/torch-calibration-store';
import { renderScanFlow } from '@/test/render-scan-flow';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('@/hooks/useServices');
jest.mock('@/hooks/plus/read-plus-access');
jest.useFakeTimers();

const { getState: getSession } = useScanSessionStore;

it.each([
  [59_999, true],
  [60_000, false],
])('after %d ms gives a scan with isCalibrated %s', async (elapsedMs, isCalibrated) => {
  const flow = await renderScanFlow();
  await flow.calibrateCard();

  jest.advanceTimersByTime(elapsedMs);
  await flow.captureScan('flash');

  expect(scanStore.listRecords()).toMatchObject([{ isCalibrated }]);
});

it('expires after 60 s with the system clock set back', async () => {
  const flow = await renderScanFlow();
  await flow.calibrateCard();

  jest.setSystemTime(Date.now() - 60_000);
  jest.advanceTimersByTime(60_000);
  await flow.captureScan('standard');

  expect(getSession().prompt?.status).toBe('uncalibrated');
});

it('expires after a result', async () => {
  const flow = await renderScanFlow();
  await flow.calibrateCard();

  await flow.captureScan('standard');

  expect(getSession()).toMatchObject({ calibration: null, prompt: null });
});

it('expires after "Move closer"', async () => {
  const flow = await renderScanFlow({ light: 'bulb', distanceCm: 70 });
  await flow.calibrateCard();
  expect(getSession().calibration).not.toBeNull();

  await flow.captureScan('flash');

  expect(getSession()).toMatchObject({ calibration: null, prompt: { reason: 'move-closer' } });
});

it('expires when the wall reads brighter than the card', async () => {
  const flow = await renderScanFlow({ light: 'dim' });
  await flow.calibrateCard();

  flow.scene.light = 'daylight';
  await flow.captureScan('standard');

  expect(getSession()).toMatchObject({ calibration: null, prompt: { reason: 'light-changed' } });
});

it('survives a refusal, so that flash is calibrated', async () => {
  const flow = await renderScanFlow({ light: 'bulb' });
  await flow.calibrateCard();

  await flow.captureScan('standard');
  await flow.captureScan('flash');

  expect(scanStore.listRecords()).toMatchObject([{ method: 'flash', isCalibrated: true }]);
});

it('rejects a card half out of the reticle and discards the earlier calibration', async () => {
  const flow = await renderScanFlow();
  await flow.calibrateCard();

  await flow.calibrateCard('half');

  expect(getSession()).toMatchObject({ calibration: null, prompt: { reason: 'card-uneven' } });
});

it('stores the torch calibration until resetCalibration', async () => {
  const flow = await renderScanFlow();
  await flow.calibrateCard();
  await flow.captureScan('standard');
  expect(torchCalibrationStore.getValue()).not.toBeNull();

  await resetCalibration();

  expect(torchCalibrationStore.getValue()).toBeNull();
});

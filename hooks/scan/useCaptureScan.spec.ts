import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { readPlusAccess } from '@/hooks/plus/read-plus-access';
import { scanQuotaStore } from '@/store/scan-quota-store';
import { resetScanSession, useScanSessionStore } from '@/store/scan-session-store';
import { scanStore } from '@/store/scan-store';
import { createScan } from '@/test/create-scan';
import { renderScanFlow } from '@/test/render-scan-flow';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));
jest.mock('@/hooks/useServices');
jest.mock('@/hooks/plus/read-plus-access');

const getFreeScansLeft = () => scanQuotaStore.getValue().freeScansLeft;
const exhaustQuota = () => scanQuotaStore.updateValue(() => ({ freeScansLeft: 0 }));

describe('quota', () => {
  it('allows flash on the two free scans and opens the paywall for the third', async () => {
    const flow = await renderScanFlow({ light: 'bulb' });

    await flow.captureScan('flash');
    await flow.captureScan('flash');
    await flow.captureScan('flash');

    expect(scanStore.listRecords()).toMatchObject([{ method: 'flash' }, { method: 'flash' }]);
    expect(router.navigate).toHaveBeenLastCalledWith({
      pathname: '/paywall',
      params: { feature: 'flash' },
    });
  });

  it('allows flash with Plus after the free scans', async () => {
    const flow = await renderScanFlow({ light: 'bulb' });
    await exhaustQuota();
    jest.mocked(readPlusAccess).mockReturnValue('unlocked');

    await flow.captureScan('flash');

    expect(scanStore.listRecords()).toMatchObject([{ method: 'flash', usedFreeQuota: false }]);
  });

  it('keeps the free scans while Plus is active', async () => {
    const flow = await renderScanFlow();
    jest.mocked(readPlusAccess).mockReturnValue('unlocked');

    await flow.captureScan('flash');

    expect(scanStore.listRecords()).toHaveLength(1);
    expect(getFreeScansLeft()).toBe(2);
  });

  it('opens the paywall before it uses the camera', async () => {
    const flow = await renderScanFlow();
    await exhaustQuota();

    await flow.captureScan('standard');

    expect(router.navigate).toHaveBeenCalledWith({
      pathname: '/paywall',
      params: { feature: 'scans' },
    });
    expect(flow.camera.captureFrames).not.toHaveBeenCalled();
  });

  it('uses one free scan for two simultaneous captures', async () => {
    const { actions } = await renderScanFlow();

    await act(() => Promise.all([actions.captureScan('flash'), actions.captureScan('flash')]));

    expect(getFreeScansLeft()).toBe(1);
  });

  it('uses one free scan when a prompt is accepted again after it closed', async () => {
    const { actions } = await renderScanFlow();
    const prompt = {
      status: 'uncalibrated',
      nextOutcome: { status: 'accepted', reading: createScan({ isCalibrated: false }) },
    } as const;
    useScanSessionStore.setState({ prompt });

    await act(() => actions.continueScan(prompt));
    await act(() => actions.continueScan(prompt));

    expect(getFreeScansLeft()).toBe(1);
  });

  it('uses no free scan for a camera error', async () => {
    const flow = await renderScanFlow();
    flow.camera.captureFrames.mockResolvedValue({ status: 'failed' });

    await flow.captureScan('flash');

    expect(useScanSessionStore.getState().prompt).toMatchObject({ reason: 'capture-failed' });
    expect(getFreeScansLeft()).toBe(2);
  });

  it('aborts the capture and uses no free scan when the user leaves', async () => {
    const { actions, camera } = await renderScanFlow();

    const capture = actions.captureScan('flash');
    resetScanSession();
    await act(() => capture);

    expect(camera.captureFrames.mock.calls[0][0].signal.aborted).toBe(true);
    expect(getFreeScansLeft()).toBe(2);
  });

  it('removes the scan when the quota write fails', async () => {
    const flow = await renderScanFlow();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    flow.multiSet.mockResolvedValueOnce().mockRejectedValueOnce(new Error('Disk full'));

    await flow.captureScan('flash');

    expect(flow.multiSet).toHaveBeenCalledTimes(2);
    expect(scanStore.listRecords()).toEqual([]);
    expect(getFreeScansLeft()).toBe(2);
  });
});

describe('retake', () => {
  async function renderRetake(isCalibrated: boolean) {
    const flow = await renderScanFlow();
    await scanStore.saveRecord(createScan({ id: 'first', isCalibrated }));
    useScanSessionStore.setState({ retakeScanId: 'first' });
    return flow;
  }

  it('replaces the rough match and uses no free scan', async () => {
    const flow = await renderRetake(false);

    await flow.calibrateCard();
    await flow.captureScan('standard');

    expect(scanStore.listRecords()).toMatchObject([{ id: 'first', isCalibrated: true }]);
    expect(getFreeScansLeft()).toBe(2);
  });

  it('requires calibration, so that it cannot earn another retake', async () => {
    const flow = await renderRetake(false);

    await flow.captureScan('flash');

    expect(useScanSessionStore.getState().step).toBe('calibrate');
    expect(scanStore.listRecords()).toMatchObject([{ id: 'first', method: 'standard' }]);
  });

  it('does not pass the paywall for a calibrated scan', async () => {
    const flow = await renderRetake(true);
    await exhaustQuota();

    await flow.captureScan('standard');

    expect(router.navigate).toHaveBeenCalledWith(expect.objectContaining({ pathname: '/paywall' }));
  });
});

it.each([
  ['standard', 'warning'],
  ['flash', 'success'],
] as const)(
  'follows the tap of a %s capture in warm light with %s haptics',
  async (method, expected) => {
    const flow = await renderScanFlow({ light: 'bulb' });

    await flow.captureScan(method);

    expect(flow.haptics.playFeedback.mock.calls).toEqual([['tap'], [expected]]);
  },
);

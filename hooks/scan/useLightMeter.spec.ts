import { act, renderHook } from '@testing-library/react-native';
import { useLightMeter } from '@/hooks/scan/useLightMeter';
import { useServices } from '@/hooks/useServices';
import { resetScanSession } from '@/store/scan-session-store';
import { createScanServices } from '@/test/create-scan-services';
import { waitMilliseconds } from '@/utils/time/wait-milliseconds';

jest.mock('@/hooks/useServices');
jest.useFakeTimers();

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderMeter() {
  const { services, camera } = await createScanServices({ light: 'bulb' });
  jest.mocked(useServices).mockReturnValue(services);
  return { camera, ...renderHook(useLightMeter) };
}

it('takes a sample every 600 ms', async () => {
  const { camera } = await renderMeter();

  await advanceTime(10_000);

  expect(camera.captureMeterSample).toHaveBeenCalledTimes(17);
});

it('stops sampling when Scan is left', async () => {
  const { camera } = await renderMeter();
  await advanceTime(100);

  act(() => resetScanSession());
  await advanceTime(10_000);

  expect(camera.captureMeterSample).toHaveBeenCalledTimes(1);
});

it('queues no second frame behind a slow one, even across a restart', async () => {
  const { camera } = await renderMeter();
  await advanceTime(100);
  camera.captureMeterSample.mockClear().mockImplementation(async () => {
    await waitMilliseconds(5000);
    return { status: 'failed' };
  });

  await advanceTime(2000);
  act(() => resetScanSession());
  act(() => resetScanSession({ cameraStatus: 'ready' }));
  await advanceTime(2000);

  expect(camera.captureMeterSample).toHaveBeenCalledTimes(1);
});

it('keeps the last state through failed samples', async () => {
  const { camera, result } = await renderMeter();
  await advanceTime(100);

  camera.captureMeterSample.mockResolvedValue({ status: 'failed' });
  await advanceTime(2000);

  expect(result.current).toBe('warm');
});

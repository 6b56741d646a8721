import { Mutex } from 'async-mutex';
import { CameraPreview } from '@/services/camera/CameraPreview';
import { captureFrame, MissingExposureError } from '@/services/camera/capture-frame';
import { createPermissionControls } from '@/services/camera/create-permission-controls';
import type { CameraSession } from '@/services/camera/open-camera-session';
import type { Camera, CaptureFailure, FrameSetResult } from '@/types/camera.types';

type Capture<Result> = (session: CameraSession, signal: AbortSignal) => Promise<Result>;

export function createCamera(): Camera {
  const mutex = new Mutex();
  let activeSession: CameraSession | null = null;
  let runningController: AbortController | undefined;

  const attachSession = (session: CameraSession): (() => void) => {
    activeSession = session;
    return () => {
      activeSession = null;
      runningController?.abort();
    };
  };

  const runCapture = <Result,>(
    capture: Capture<Result>,
    callerSignal?: AbortSignal,
  ): Promise<Result | CaptureFailure> =>
    mutex.runExclusive(async () => {
      const session = activeSession;
      if (!session || callerSignal?.aborted) return { status: 'cancelled' };
      const controller = new AbortController();
      const abortCapture = (): void => controller.abort();
      runningController = controller;
      callerSignal?.addEventListener('abort', abortCapture);
      try {
        return await capture(session, controller.signal);
      } catch (error) {
        return describeFailure(error, controller.signal);
      } finally {
        callerSignal?.removeEventListener('abort', abortCapture);
        // If this fails, the next capture or the next session sets the mode again.
        await session.setMode('auto').catch(() => undefined);
      }
    });

  return {
    Preview: (props) => <CameraPreview {...props} attachSession={attachSession} />,
    ...createPermissionControls(),

    captureMeterSample: () =>
      runCapture(async (session, signal) => ({
        status: 'captured',
        frame: await captureFrame(session, 'auto', signal),
        whiteBalanceKelvin: await session.getWhiteBalanceKelvin(),
      })),

    captureFrames: ({ includesTorch, signal: callerSignal }) =>
      runCapture<FrameSetResult>(async (session, signal) => {
        const { canFixWhiteBalance, hasTorch } = session.capabilities;
        if (!canFixWhiteBalance) return { status: 'unsupported', reason: 'no-white-balance' };
        const auto = await captureFrame(session, 'auto', signal);
        const daylight = await captureFrame(session, 'daylight', signal);
        const torch =
          includesTorch && hasTorch ? await captureFrame(session, 'torch', signal) : undefined;
        return { status: 'captured', frames: { auto, daylight, torch } };
      }, callerSignal),
  };
}

function describeFailure(error: unknown, signal: AbortSignal): CaptureFailure {
  if (signal.aborted) return { status: 'cancelled' };
  if (error instanceof MissingExposureError)
    return { status: 'unsupported', reason: 'no-exposure-tags' };
  return { status: 'failed' };
}

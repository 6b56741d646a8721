import type { CameraCapturedPicture } from 'expo-camera';
import type { CameraSession } from '@/services/camera/open-camera-session';
import { readReticleGrid } from '@/services/camera/read-reticle-grid';
import { waitForOperation } from '@/services/camera/wait-for-operation';
import { deleteTemporaryFile } from '@/services/delete-temporary-file';
import type { CameraFrame, Exposure, FrameSet } from '@/types/camera.types';
import { isExposureStable } from '@/utils/camera/is-exposure-stable';
import { readExposure } from '@/utils/camera/read-exposure';

/** After this many the last picture is used: its own tags still describe it. */
const MAX_SETTLE_PICTURE_COUNT = 5;

export class MissingExposureError extends Error {}

/** Takes one frame in `mode`. After a mode change it repeats the picture until exposure is stable. */
export async function captureFrame(
  session: CameraSession,
  mode: keyof FrameSet,
  signal: AbortSignal,
): Promise<CameraFrame> {
  const pictureRequests: Promise<CameraCapturedPicture>[] = [];
  const takePicture = async (): Promise<{ uri: string; exposure: Exposure }> => {
    const request = session.takePicture();
    pictureRequests.push(request);
    // iOS rejects overlapping pictures, so an abort takes effect only once this one has arrived.
    const { uri, exif } = await waitForOperation(request);
    if (signal.aborted) throw new Error(`Capture of the ${mode} frame was aborted`);
    const exposure = readExposure(exif);
    if (!exposure)
      throw new MissingExposureError('exif lacks ExposureTime, ISOSpeedRatings or FNumber');
    return { uri, exposure };
  };

  try {
    await session.setMode(mode, signal);
    await waitForOperation(session.waitUntilSettled(), signal);
    let picture = await takePicture();
    let isSettled = mode === 'auto';
    while (!isSettled && pictureRequests.length < MAX_SETTLE_PICTURE_COUNT) {
      const previousExposure = picture.exposure;
      picture = await takePicture();
      isSettled = isExposureStable(previousExposure, picture.exposure);
    }
    const rgb = await waitForOperation(readReticleGrid(picture.uri, session.getGeometry()), signal);
    const toneCurve = session.capabilities.hasSrgbToneCurve ? 'srgb' : 'vendor';
    return { ...picture.exposure, rgb, toneCurve };
  } finally {
    // Deleting through the requests also covers a picture that arrives after its timeout.
    for (const request of pictureRequests) {
      request.then(({ uri }) => deleteTemporaryFile(uri)).catch(() => undefined);
    }
  }
}

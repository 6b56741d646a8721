import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { createCamera } from '@/services/camera/create-camera';
import { cacheFiles } from '@/test/device/cache-files';
import { ANDROID_EXIF, IOS_EXIF, phone, resetPhone } from '@/test/device/mock-camera';

jest.mock('expo-camera', () => jest.requireActual('@/test/device/mock-camera'));
jest.mock('@/modules/camera-control', () => jest.requireActual('@/test/device/mock-camera'));
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('@/test/device/mock-image-manipulator'),
);
jest.mock('@/services/delete-temporary-file', () =>
  jest.requireActual('@/test/device/cache-files'),
);

const RETICLE = { x: 125, y: 330, width: 140, height: 140 };

function renderPreview() {
  const camera = createCamera();
  const onReady = jest.fn();
  const onError = jest.fn();
  render(<camera.Preview reticle={RETICLE} onReady={onReady} onError={onError} />);
  fireEvent(screen.getByTestId('camera-preview'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  return { camera, onReady, onError };
}

async function mountCamera() {
  const { camera, onReady } = renderPreview();
  await waitFor(() => expect(onReady).toHaveBeenCalled(), { timeout: 30_000 });
  return camera;
}

/** Awaits outside act(), which would hold back the torch prop until the capture has ended. */
function waitForResult<Result>(promise: Promise<Result>) {
  return waitFor(() => promise, { timeout: 50_000 });
}

async function captureFrames({ includesTorch = true, signal = new AbortController().signal } = {}) {
  return waitForResult((await mountCamera()).captureFrames({ includesTorch, signal }));
}

async function captureMeterSample() {
  return waitForResult((await mountCamera()).captureMeterSample());
}

function runOnTorchPicture(action: () => void) {
  const { renderPicture } = phone;
  phone.renderPicture = async (mode) => {
    if (mode === 'torch') action();
    return renderPicture(mode);
  };
}

function createSolidImage(width: number, height: number, background: string) {
  return { create: { width, height, channels: 3 as const, background } };
}

beforeEach(resetPhone);

describe('the start timeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('reports an error if the camera has not opened after 10 s', async () => {
    phone.isCameraBusy = true;
    const { onError } = renderPreview();

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('ends once the camera has opened', async () => {
    const { onError } = renderPreview();

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(onError).not.toHaveBeenCalled();
  });
});

describe('a frame', () => {
  it.each([
    ['iOS', IOS_EXIF],
    ['Android', ANDROID_EXIF],
  ])('has the exposure of the %s tags', async (_, exif) => {
    phone.getExif = () => exif;

    const actual = await captureMeterSample();

    expect(actual).toMatchObject({ frame: { exposureTimeS: 0.01, iso: 125, fNumber: 1.78 } });
  });

  // The viewfinder is 888 pt high, so the 140 pt reticle covers 201 of the picture's 1,280 px.
  it.each([1, 3, 6, 8])('samples only the reticle at EXIF orientation %d', async (orientation) => {
    phone.renderPicture = () =>
      sharp(createSolidImage(1280, 720, '#000000'))
        .composite([{ input: createSolidImage(204, 204, '#C8C8C8') }])
        .withMetadata({ orientation })
        .jpeg({ quality: 100 })
        .toBuffer();

    const { frame } = await captureMeterSample();

    expect(Math.min(...frame.rgb)).toBeGreaterThanOrEqual(199);
  });

  it('converts a Display P3 picture to sRGB', async () => {
    phone.renderPicture = () =>
      sharp(createSolidImage(320, 180, '#AC6B52'))
        .withIccProfile('p3')
        .png()
        .toBuffer();

    const { frame } = await captureMeterSample();

    // The 8-bit P3 pixel is (163, 110, 86), which culori converts to (172.2, 107.0, 81.2).
    expect([...frame.rgb.slice(0, 3)]).toEqual([172, 107, 81]);
  });

  it('reports the sRGB tone curve where the camera has it', async () => {
    phone.capabilities.hasSrgbToneCurve = true;

    expect(await captureMeterSample()).toMatchObject({ frame: { toneCurve: 'srgb' } });
  });
});

describe('a capture', () => {
  it('has the camera view centered on the reticle', async () => {
    await mountCamera();

    expect(phone.viewStyle).toMatchObject({ left: 0, top: -44, width: 390, height: 888 });
  });

  it('takes each frame in its own mode', async () => {
    const isoByMode = { auto: 100, daylight: 200, torch: 50 };
    phone.getExif = (mode) => ({ ...ANDROID_EXIF, ISOSpeedRatings: isoByMode[mode] });

    const actual = await captureFrames();

    expect(actual).toMatchObject({
      frames: { auto: { iso: 100 }, daylight: { iso: 200 }, torch: { iso: 50 } },
    });
  });

  it('repeats the torch picture until the exposure is stable', async () => {
    const torchIsos = [800, 300, 102, 100];
    phone.getExif = (mode) => ({
      ...ANDROID_EXIF,
      ISOSpeedRatings: mode === 'torch' ? torchIsos.shift() : 800,
    });

    expect(await captureFrames()).toMatchObject({ frames: { torch: { iso: 100 } } });
  });

  it('waits for a running meter sample', async () => {
    const camera = await mountCamera();
    const options = { includesTorch: false, signal: new AbortController().signal };

    const results = await waitForResult(
      Promise.all([camera.captureMeterSample(), camera.captureFrames(options)]),
    );

    expect(results.map(({ status }) => status)).toEqual(['captured', 'captured']);
  });

  it('takes one automatic picture for the meter', async () => {
    await captureMeterSample();

    expect(phone.pictureModes).toEqual(['auto']);
  });

  it('fails when a picture never arrives', async () => {
    phone.renderPicture = () => new Promise(() => undefined);

    expect(await captureFrames()).toEqual({ status: 'failed' });
  });
});

describe('a limited camera', () => {
  it('gives no torch frame without a torch', async () => {
    phone.capabilities.hasTorch = false;

    expect(await captureFrames()).toMatchObject({
      status: 'captured',
      frames: { torch: undefined },
    });
  });

  it('is unsupported without exposure tags', async () => {
    phone.getExif = () => ({ Orientation: 6 });

    expect(await captureFrames()).toEqual({ status: 'unsupported', reason: 'no-exposure-tags' });
  });

  it('is unsupported without a fixed white balance', async () => {
    phone.capabilities.canFixWhiteBalance = false;

    expect(await captureFrames()).toEqual({ status: 'unsupported', reason: 'no-white-balance' });
  });
});

it.each([
  ['success', 'captured', () => undefined],
  [
    'a camera error',
    'failed',
    () => {
      throw new Error('CameraImageCaptureException');
    },
  ],
  ['an abort', 'cancelled', (controller: AbortController) => controller.abort()],
  ['an unmount', 'cancelled', () => screen.unmount()],
])(
  'restores the camera and deletes its pictures after %s',
  async (_, expectedStatus, interrupt) => {
    const controller = new AbortController();
    runOnTorchPicture(() => interrupt(controller));

    const { status } = await captureFrames({ signal: controller.signal });

    expect(status).toBe(expectedStatus);
    await waitFor(() =>
      expect(phone).toMatchObject({ isTorchOn: false, isWhiteBalanceFixed: false }),
    );
    expect(cacheFiles.size).toBe(0);
  },
);

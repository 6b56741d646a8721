import * as ImagePicker from 'expo-image-picker';
import sharp from 'sharp';
import { createPhotos } from '@/services/create-photos';
import { createPhotoImage } from '@/test/create-photo-image';
import { cacheFiles, deleteTemporaryFile, writeCacheFile } from '@/test/device/cache-files';
import { loadBundledCatalog } from '@/utils/catalog/load-bundled-catalog';
import { extractPalette } from '@/utils/palettes/extract-palette';

jest.mock('expo-image-manipulator', () =>
  jest.requireActual('@/test/device/mock-image-manipulator'),
);
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const picker = jest.mocked(ImagePicker);
const photos = createPhotos(deleteTemporaryFile);

function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: '#AC6B53' } });
}

function createPickerResult(content: Buffer) {
  return { canceled: false, assets: [{ uri: writeCacheFile(content) }] };
}

function pickFile(content: Buffer) {
  picker.launchImageLibraryAsync.mockResolvedValueOnce(createPickerResult(content));
  return photos.pickPhoto('library');
}

beforeEach(() => cacheFiles.clear());

// sharp has no HEVC codec, so AV1 stands in for it inside the HEIF container that HEIC uses.
it('gives a palette for a HEIF picture, which only native code can decode', async () => {
  const { photo } = await pickFile(await createImage().heif({ compression: 'av1' }).toBuffer());

  const actual = extractPalette(loadBundledCatalog(), await photos.readPixels(photo, 128));

  expect(actual).toHaveLength(5);
});

it('turns a large rotated picture upright at 1,600 px', async () => {
  const content = await createImage(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  expect(await pickFile(content)).toMatchObject({ photo: { width: 1200, height: 1600 } });
});

it('reassembles every pixel of a photo that is decoded in several strips', async () => {
  const { width, height, data } = createPhotoImage(1, 333, 257);
  const { photo } = await pickFile(
    await sharp(data, { raw: { width, height, channels: 4 } })
      .png()
      .toBuffer(),
  );

  const actual = await photos.readPixels(photo, 800);

  expect(Buffer.compare(Buffer.from(actual.data), Buffer.from(data))).toBe(0);
});

it('reports a file that is no picture as unreadable', async () => {
  expect(await pickFile(Buffer.from('not a picture'))).toEqual({ status: 'unreadable' });
});

it('reports a closed picker as cancelled', async () => {
  picker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await photos.pickPhoto('library')).toEqual({ status: 'cancelled' });
});

it('reports a refused camera permission as denied', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await photos.pickPhoto('camera')).toEqual({ status: 'denied' });
});

it('leaves no file once the photo is discarded', async () => {
  const { photo } = await pickFile(await createImage().png().toBuffer());
  await photos.readPixels(photo, 32);

  photos.discardPhoto(photo);

  expect(cacheFiles.size).toBe(0);
});

import sharp from 'sharp';
import { cacheFiles, writeCacheFile } from '@/test/device/cache-files';

export const SaveFormat = { PNG: 'png' };

/** expo-image-manipulator on sharp. Like the native one, it loads upright and keeps the color profile. */
export const ImageManipulator = {
  manipulate(uri: string) {
    const pipeline = sharp(cacheFiles.get(uri)).autoOrient().keepIccProfile();
    return {
      crop: ({ originX, originY, width, height }) =>
        pipeline.extract({ left: originX, top: originY, width, height }),
      resize: (size) => pipeline.resize({ ...size, fit: 'fill' }),
      release: () => undefined,
      async renderAsync() {
        const { data, info } = await pipeline
          .clone()
          .png({ compressionLevel: 1 })
          .toBuffer({ resolveWithObject: true });
        const size = { width: info.width, height: info.height };
        return {
          ...size,
          release: () => undefined,
          saveAsync: async () => ({
            ...size,
            uri: writeCacheFile(data),
            base64: data.toString('base64'),
          }),
        };
      },
    };
  },
};

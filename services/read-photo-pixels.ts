import { SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { transformImage } from '@/services/transform-image';
import type { Photo, PixelImage } from '@/types/image.types';
import { decodePng } from '@/utils/image/decode-png';
import { limitSize } from '@/utils/image/limit-size';
import { listStrips } from '@/utils/image/list-strips';
import { runInSlices } from '@/utils/time/run-in-slices';

/** Each native crop holds its own copy of the scaled bitmap. */
const CONCURRENT_CROP_COUNT = 4;

/** Scales `photo` natively, then decodes it in strips, since `decodePng` cannot pause. */
export async function readPhotoPixels(
  photo: Photo,
  maxSidePx: number,
  deleteTemporaryFile: (uri: string) => void,
): Promise<PixelImage> {
  const scaledFile = await transformImage(
    photo.uri,
    (context, size) => context.resize(limitSize(size, maxSidePx)),
    { format: SaveFormat.PNG },
  );
  return decodeStrips(scaledFile, deleteTemporaryFile).finally(() =>
    deleteTemporaryFile(scaledFile.uri),
  );
}

async function decodeStrips(
  { uri, width, height }: ImageResult,
  deleteTemporaryFile: (uri: string) => void,
): Promise<PixelImage> {
  const data = new Uint8Array(width * height * 4);
  const strips = listStrips({ width, height });
  while (strips.length > 0) {
    const encodedStrips = await Promise.all(
      strips.splice(0, CONCURRENT_CROP_COUNT).map(async (strip) => {
        const file = await transformImage(
          uri,
          (context) => context.crop({ originX: 0, originY: strip.y, width, height: strip.height }),
          { format: SaveFormat.PNG, base64: true },
        );
        deleteTemporaryFile(file.uri);
        return { base64: file.base64!, offset: strip.y * width * 4 };
      }),
    );
    await runInSlices(() => {
      const { base64, offset } = encodedStrips.pop()!;
      data.set(decodePng(base64).data, offset);
      return encodedStrips.length > 0;
    });
  }
  return { width, height, data };
}

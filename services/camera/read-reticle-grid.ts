import { SaveFormat } from 'expo-image-manipulator';
import { deleteTemporaryFile } from '@/services/delete-temporary-file';
import { transformImage } from '@/services/transform-image';
import { averagePixelBlocks } from '@/utils/camera/average-pixel-blocks';
import { calculateReticleCrop, type ReticleGeometry } from '@/utils/camera/calculate-reticle-crop';
import { decodePng } from '@/utils/image/decode-png';

const GRID_SIDE = 16;
/** Android's resize skips pixels at large ratios, which aliases a weave, so it stops at this size. */
const DECODED_SIDE_PX = 64;

/** Returns the sRGB grid of the part of the picture at `pictureUri` that is under the reticle. */
export async function readReticleGrid(
  pictureUri: string,
  geometry: ReticleGeometry,
): Promise<Uint8Array> {
  const { uri, base64 } = await transformImage(
    pictureUri,
    (context, size) => {
      const { x, y, width, height } = calculateReticleCrop(size, geometry);
      context.crop({ originX: x, originY: y, width, height });
      context.resize({ width: DECODED_SIDE_PX, height: DECODED_SIDE_PX });
    },
    { format: SaveFormat.PNG, base64: true },
  );
  deleteTemporaryFile(uri);
  return averagePixelBlocks(decodePng(base64!), GRID_SIDE);
}

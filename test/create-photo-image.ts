import type { PixelImage } from '@/types/image.types';
import { createRandom } from '@/utils/math/create-random';

/**
 * A photo-like image: a wall, a floor and overlapping shaded objects, under uneven light, with
 * texture and sensor noise. One `seed` gives the same composition at every size.
 */
export function createPhotoImage(seed: number, width: number, height: number): PixelImage {
  const getRandom = createRandom(seed);
  const createColor = (saturation: number) => {
    const gray = 50 + 180 * getRandom();
    return [0, 1, 2].map(() => gray + saturation * (getRandom() - 0.5));
  };
  const [wall, floor] = [createColor(60), createColor(80)];
  const horizon = 0.5 + 0.3 * getRandom();
  const lightX = getRandom();
  const shapes = Array.from({ length: 4 + Math.floor(12 * getRandom()) }, () => ({
    x: getRandom(),
    y: getRandom(),
    radiusX: 0.04 + 0.22 * getRandom(),
    radiusY: 0.04 + 0.26 * getRandom(),
    color: createColor(220 * getRandom()),
  }));

  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let row = 0; row < height; row++) {
    const y = row / height;
    const rowShapes = shapes.filter((shape) => Math.abs(y - shape.y) < shape.radiusY);
    for (let column = 0; column < width; column++) {
      const x = column / width;
      let color = y < horizon ? wall : floor;
      let shading = y < horizon ? 1 : 0.92 + 0.08 * Math.sin(90 * y + 9 * Math.sin(14 * x));
      for (const shape of rowShapes) {
        const distance = Math.hypot((x - shape.x) / shape.radiusX, (y - shape.y) / shape.radiusY);
        if (distance >= 1) continue;
        color = shape.color;
        shading = 1.08 - 0.4 * distance ** 3;
      }
      const gain = shading * (1.08 - 0.3 * Math.abs(x - lightX) - 0.1 * y);
      for (let channel = 0; channel < 3; channel++) {
        data[(row * width + column) * 4 + channel] =
          color[channel] * gain + 8 * (getRandom() - 0.5);
      }
    }
  }
  return { width, height, data };
}

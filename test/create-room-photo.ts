import type { PixelImage } from '@/types/image.types';
import type { PhotoPoint } from '@/types/wall-preview.types';
import { createRandom } from '@/utils/math/create-random';

export const ROOM_STYLES = ['colored', 'white-on-white', 'matching-sofa', 'dim'] as const;

export const SURFACE = {
  backWall: 0,
  sideWall: 1,
  ceiling: 2,
  floor: 3,
  trim: 4,
  glass: 5,
  sofa: 6,
  frame: 7,
};

export interface RoomPhoto {
  readonly image: PixelImage;
  /** The `SURFACE` at the center of each pixel. */
  readonly surfaces: Uint8Array;
  /** A random point on the back wall, and one on the side wall. */
  readonly wallPoints: readonly PhotoPoint[];
}

const SUBPIXEL_OFFSETS = [
  [0, 0],
  [-0.5, -0.25],
  [0.25, -0.5],
  [0.5, 0.25],
  [-0.25, 0.5],
];

/** Coordinates are fractions of the image. The camera is rolled, so no edge is axis-aligned. */
function createLayout(getBetween: (minimum: number, maximum: number) => number) {
  const roll = getBetween(-0.05, 0.05);
  const cornerX = getBetween(0.14, 0.26);
  const ceilingY = getBetween(0.05, 0.14);
  const floorY = getBetween(0.74, 0.84);
  const createBox =
    (x: number, y: number, halfWidth: number, halfHeight: number) =>
    (pointX: number, pointY: number) => {
      const dx = Math.abs(pointX - x) - halfWidth;
      const dy = Math.abs(pointY - y) - halfHeight;
      return dx > 0 && dy > 0 ? Math.sqrt(dx * dx + dy * dy) : Math.max(dx, dy);
    };
  const windowX = getBetween(0.68, 0.8);
  const getWindowDistance = createBox(
    windowX,
    getBetween(0.36, 0.4),
    getBetween(0.07, 0.12),
    getBetween(0.1, 0.15),
  );
  const getSofaDistance = createBox(
    getBetween(0.4, 0.6),
    floorY - 0.02,
    getBetween(0.1, 0.2),
    getBetween(0.06, 0.1),
  );
  const getFrameDistance = createBox(
    getBetween(0.38, 0.46),
    getBetween(0.3, 0.4),
    0.05,
    getBetween(0.04, 0.08),
  );

  const getSurface = (imageX: number, imageY: number) => {
    const x = imageX + roll * (imageY - 0.5);
    const y = imageY - roll * (imageX - 0.5);
    const perspective = Math.max(0, cornerX - x) * 0.6;
    if (getSofaDistance(x, y) < 0.03) return SURFACE.sofa;
    if (y > floorY + perspective) return SURFACE.floor;
    if (y > floorY + perspective - 0.035) return SURFACE.trim;
    if (y < ceilingY - perspective) return SURFACE.ceiling;
    if (getFrameDistance(x, y) < 0) return SURFACE.frame;
    const windowDistance = getWindowDistance(x, y);
    if (windowDistance < -0.022 && Math.abs(x - windowX) > 0.005) return SURFACE.glass;
    if (windowDistance < 0) return SURFACE.trim;
    return x < cornerX ? SURFACE.sideWall : SURFACE.backWall;
  };
  return { getSurface, getSofaDistance };
}

/**
 * A room corner with a window, trim, a picture and a sofa that casts a soft shadow, under light
 * that varies in strength and color, with antialiased edges and sensor noise.
 */
export function createRoomPhoto(
  seed: number,
  style: (typeof ROOM_STYLES)[number],
  width = 800,
  height = 600,
): RoomPhoto {
  const getRandom = createRandom(seed);
  const getBetween = (minimum: number, maximum: number) =>
    minimum + (maximum - minimum) * getRandom();
  const createColor = (minimum: number, maximum: number, spread: number) => {
    const gray = getBetween(minimum, maximum);
    return [0, 1, 2].map(() => gray + getBetween(-spread, spread));
  };
  const scaleColor = (color: number[], gain: number) => color.map((channel) => channel * gain);

  const { getSurface, getSofaDistance } = createLayout(getBetween);
  const isWhite = style === 'white-on-white';
  const wall = isWhite ? createColor(215, 230, 3) : createColor(80, 190, 35);
  // White trim differs from a white wall by 4–9% of brightness, and has no shadow line.
  const trim = isWhite ? scaleColor(wall, getBetween(1.04, 1.09)) : createColor(232, 245, 3);
  const colors = [
    wall,
    scaleColor(wall, getBetween(0.78, 0.92)),
    trim,
    [150, 112, 78],
    trim,
    [225, 240, 255],
    style === 'matching-sofa' ? scaleColor(wall, getBetween(0.6, 0.75)) : createColor(50, 150, 45),
    createColor(30, 120, 30),
  ];
  const [lightX, lightY] = [getRandom(), getBetween(0.1, 0.6)];
  const falloff = getBetween(0.25, 0.5);
  const warmth = getBetween(-0.08, 0.08);
  const exposure = style === 'dim' ? 0.5 : 1;
  const noiseDeviation = style === 'dim' ? getBetween(2, 4) : getBetween(1, 2.5);

  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  const surfaces = new Uint8Array(width * height);
  for (let index = 0; index < surfaces.length; index++) {
    const x = ((index % width) + 0.5) / width;
    const y = (Math.floor(index / width) + 0.5) / height;
    const samples = SUBPIXEL_OFFSETS.map((offset) =>
      getSurface(x + offset[0] / width, y + offset[1] / height),
    );
    surfaces[index] = samples[0];
    const light = 1 - falloff * (1 - Math.exp(-3 * ((x - lightX) ** 2 + (y - lightY) ** 2)));
    const shadow = 1 - 0.22 / (1 + Math.exp((getSofaDistance(x - 0.02, y) - 0.05) / 0.012));
    const grain = samples[0] === SURFACE.floor ? 1 + 0.06 * Math.sin(260 * y + 9 * x) : 1;
    for (let channel = 0; channel < 3; channel++) {
      const albedo =
        samples.reduce((sum, surface) => sum + colors[surface][channel], 0) / samples.length;
      const tint = 1 + warmth * (x - 0.5) * (1 - channel);
      const noise = (getRandom() + getRandom() + getRandom() - 1.5) * 2 * noiseDeviation;
      data[index * 4 + channel] = albedo * exposure * light * shadow * grain * tint + noise;
    }
  }

  const wallPoints = [SURFACE.backWall, SURFACE.sideWall].map((surface) => {
    for (;;) {
      const point = { x: getRandom(), y: getBetween(0.15, 0.55) };
      const isInside = SUBPIXEL_OFFSETS.every(
        ([dx, dy]) => getSurface(point.x + dx * 0.03, point.y + dy * 0.03) === surface,
      );
      if (isInside) return point;
    }
  });
  return { image: { width, height, data }, surfaces, wallPoints };
}

import { LIGHT_LAYER_GAIN } from '@/constants/wall-preview';
import type { Sheen } from '@/types/room.types';
import type { PaintMaterial } from '@/types/wall-preview.types';
import { convertHexToRgb, convertRgbToHex } from '@/utils/color/convert-hex';

/** Chosen so that neighboring sheens look distinct. They are not gloss meter readings. */
const FINISH_BY_SHEEN: Record<Sheen, Pick<PaintMaterial, 'roughness' | 'glossOpacity'>> = {
  flat: { roughness: 1, glossOpacity: 0 },
  eggshell: { roughness: 0.72, glossOpacity: 0.07 },
  satin: { roughness: 0.52, glossOpacity: 0.16 },
  'semi-gloss': { roughness: 0.34, glossOpacity: 0.28 },
  gloss: { roughness: 0.16, glossOpacity: 0.44 },
};

export function createPaintMaterial(hex: string, sheen: Sheen): PaintMaterial {
  const { r, g, b } = convertHexToRgb(hex);
  const litHex = convertRgbToHex({ r: applyGain(r), g: applyGain(g), b: applyGain(b) });
  return { hex, litHex, ...FINISH_BY_SHEEN[sheen] };
}

function applyGain(channel: number): number {
  return Math.min(255, Math.round(channel * LIGHT_LAYER_GAIN));
}

import { simulateFrameSet, type SimulatedScene } from '@/dev/camera/simulate-frame';
import type { CameraFrame, FrameSet } from '@/types/camera.types';
import { calculateDeltaE } from '@/utils/color/calculate-delta-e';
import { convertHexToLab, convertHexToRgb } from '@/utils/color/convert-hex';
import { calibrateCard } from '@/utils/measurement/calibrate-card';

export const PAINTS = { white: '#F2F0EA', sage: '#9CAF88', navy: '#2F3D4C', terracotta: '#AC6B53' };

/** A smooth sage wall in daylight at 20 cm. */
export function createScene(overrides: Partial<SimulatedScene> = {}): SimulatedScene {
  return {
    paintHex: PAINTS.sage,
    light: 'daylight',
    distanceCm: 20,
    paper: 'none',
    surface: 'smooth',
    isShaky: false,
    ...overrides,
  };
}

export function createFrames(overrides: Partial<SimulatedScene> = {}, side?: number) {
  return simulateFrameSet(createScene(overrides), side);
}

/** Calibrates on the white paper in the same scene. */
export function createCalibrations(
  overrides: Partial<SimulatedScene> = {},
  transformFrames = (frames: Required<FrameSet>): FrameSet => frames,
) {
  const result = calibrateCard(transformFrames(createFrames({ ...overrides, paper: 'full' })));
  if (result.status === 'rejected') throw new Error(`Card rejected: ${result.reason}`);
  return result;
}

/** Overwrites each pixel for which `getHex` returns a color. */
export function overwritePixels(
  frame: CameraFrame,
  getHex: (row: number, column: number) => string | null,
): CameraFrame {
  const side = Math.sqrt(frame.rgb.length / 3);
  const rgb = frame.rgb.slice();
  for (let index = 0; index < side * side; index += 1) {
    const hex = getHex(Math.floor(index / side), index % side);
    if (hex) rgb.set(Object.values(convertHexToRgb(hex)), 3 * index);
  }
  return { ...frame, rgb };
}

export function mapFrames(
  frames: Required<FrameSet>,
  transform: (frame: CameraFrame) => CameraFrame,
) {
  return {
    auto: transform(frames.auto),
    daylight: transform(frames.daylight),
    torch: transform(frames.torch),
  };
}

/** The frame that auto exposure gives when the scene is `factor` times as bright. */
export function scaleRadiance(frame: CameraFrame, factor: number): CameraFrame {
  return { ...frame, exposureTimeS: frame.exposureTimeS / factor };
}

/** The same capture in a room with no light but the torch. */
export function removeAmbientLight(frames: Required<FrameSet>) {
  const blackFrame = overwritePixels(frames.auto, () => '#000000');
  return { ...frames, auto: blackFrame, daylight: blackFrame };
}

/** The ΔE00 of a measurement to `paintHex`. Throws if it was refused. */
export function calculateError(result, paintHex = PAINTS.sage): number {
  if (result.status === 'refused') throw new Error(`Measurement refused: ${result.reason}`);
  return calculateDeltaE(convertHexToLab(paintHex), result.lab);
}

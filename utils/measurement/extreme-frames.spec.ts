import fc from 'fast-check';
import {
  createCalibrations,
  createFrames,
  overwritePixels,
  removeAmbientLight,
} from '@/test/create-scene';
import { convertRgbToHex } from '@/utils/color/convert-hex';
import { calibrateCard } from '@/utils/measurement/calibrate-card';
import { checkLight } from '@/utils/measurement/check-light';
import { measureFlash } from '@/utils/measurement/measure-flash';
import { measureTorchOff } from '@/utils/measurement/measure-torch-off';
import { torchCalibrationSchema } from '@/utils/measurement/torch-calibration-schema';

const byteArbitrary = fc.constantFrom(0, 1, 118, 255);
const frameArbitrary = fc.record({
  rgb: fc
    .oneof(
      fc.tuple(byteArbitrary, byteArbitrary, byteArbitrary),
      byteArbitrary.map((byte) => [byte, byte, byte]),
    )
    .map((pixel) => Uint8Array.from({ length: 192 }, (_, index) => pixel[index % 3])),
  toneCurve: fc.constantFrom('srgb', 'vendor'),
  exposureTimeS: fc.constantFrom(1 / 20000, 1 / 60, 1),
  iso: fc.constantFrom(25, 12800),
  fNumber: fc.constant(1.8),
});
const framesArbitrary = fc
  .tuple(frameArbitrary, fc.option(frameArbitrary, { freq: 2 }), frameArbitrary)
  .map(([auto, daylight, torch]) => ({ auto, daylight: daylight ?? auto, torch }));

function listNumbers(value) {
  if (typeof value === 'number') return [value];
  return typeof value === 'object' && value !== null
    ? Object.values(value).flatMap(listNumbers)
    : [];
}

it('returns only finite numbers for black, white and saturated frames at any exposure', () => {
  const paperCalibrations = createCalibrations();
  const noCalibrations = { ambientCalibration: null, torchCalibration: null };

  fc.assert(
    fc.property(framesArbitrary, framesArbitrary, (cardFrames, frames) => {
      const cardCalibrations = { ...noCalibrations, ...calibrateCard(cardFrames) };

      const results = [noCalibrations, paperCalibrations, cardCalibrations].map((calibrations) => [
        calibrations,
        checkLight(frames, calibrations.ambientCalibration),
        measureTorchOff(frames, calibrations.ambientCalibration),
        measureFlash(frames, calibrations),
      ]);

      expect(listNumbers(results).filter((value) => !Number.isFinite(value))).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('returns only torch calibrations that can be stored', () => {
  const darkFrames = removeAmbientLight(createFrames({ paper: 'full' }, 8));
  const colors = fc.sample(fc.record({ r: fc.nat(255), g: fc.nat(255), b: fc.nat(255) }), {
    seed: 1,
    numRuns: 2000,
    unbiased: true,
  });

  const calibrations = colors
    .map((rgb) => overwritePixels(darkFrames.torch, () => convertRgbToHex(rgb)))
    .flatMap((torch) => calibrateCard({ ...darkFrames, torch }).torchCalibration ?? []);

  expect(torchCalibrationSchema.array().min(100).parse(calibrations)).toEqual(calibrations);
});

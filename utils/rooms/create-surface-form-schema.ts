import { z } from 'zod';
import { MAX_LENGTH_M, MIN_LENGTH_M } from '@/constants/rooms';
import { METERS_PER_FOOT } from '@/constants/units';
import type { SurfaceKind, SurfaceSize } from '@/types/room.types';
import type { UnitSystem } from '@/types/settings.types';
import { formatLength } from '@/utils/rooms/format-length';
import { readLength, type LengthError } from '@/utils/rooms/read-length';

export interface SurfaceFormValues {
  readonly width: string;
  readonly height: string;
}

/** Above these, a number without a unit may be centimeters or inches, such as `36` for a door. */
const MAX_UNITLESS_SIZES: Readonly<Record<SurfaceKind, SurfaceSize>> = {
  wall: { widthM: 20, heightM: 9 },
  door: { widthM: 5, heightM: 5 },
  window: { widthM: 3.5, heightM: 3.5 },
  opening: { widthM: 7, heightM: 5 },
};

export function formatFormValues(
  { widthM, heightM }: Partial<SurfaceSize>,
  unitSystem: UnitSystem,
): SurfaceFormValues {
  return {
    width: widthM ? formatLength(widthM, unitSystem) : '',
    height: heightM ? formatLength(heightM, unitSystem) : '',
  };
}

/** A field that still shows its `initialSize` yields that exact value, not the rounded text. */
export function createSurfaceFormSchema(
  kind: SurfaceKind,
  unitSystem: UnitSystem,
  initialSize: Partial<SurfaceSize>,
): z.ZodType<SurfaceSize, SurfaceFormValues> {
  const createFieldSchema = (dimension: keyof SurfaceSize): z.ZodType<number, string> =>
    z.string().transform((text, context) => {
      const initialM = initialSize[dimension];
      if (initialM !== undefined && text === formatLength(initialM, unitSystem)) return initialM;

      const reading = readLength(text, unitSystem);
      if (reading.status === 'invalid') {
        context.addIssue(describeLengthError(reading.error, unitSystem));
        return z.NEVER;
      }
      if (!reading.hasUnit && reading.lengthM > MAX_UNITLESS_SIZES[kind][dimension]) {
        const [unit, subunit] = unitSystem === 'metric' ? ['m', 'cm'] : ['ft', 'in'];
        context.addIssue(
          `Is that ${text.trim()} ${unit} or ${text.trim()} ${subunit}? Add the unit.`,
        );
        return z.NEVER;
      }
      return reading.lengthM;
    });

  return z
    .object({ width: createFieldSchema('widthM'), height: createFieldSchema('heightM') })
    .transform(({ width, height }) => ({ widthM: width, heightM: height }));
}

function describeLengthError(error: LengthError, unitSystem: UnitSystem): string {
  const isMetric = unitSystem === 'metric';
  switch (error) {
    case 'empty':
      return 'Enter a length.';
    case 'malformed':
      return `Enter one length, like ${isMetric ? '2.5 m or 250 cm' : '12′ 6″ or 12.5'}.`;
    case 'negative':
      return 'A length can’t be negative.';
    case 'ambiguous-comma':
      return 'That comma could mean decimals or thousands. Use a point, or remove it.';
    case 'missing-unit':
      return `Give each number a unit, like ${isMetric ? '2 m 5 cm' : '12 ft 6 in'}.`;
    case 'too-short':
      return `That’s too short. Enter more than ${formatLength(MIN_LENGTH_M, unitSystem)}.`;
    case 'too-long':
      return isMetric
        ? `That’s over ${MAX_LENGTH_M} m. For centimeters, end with cm.`
        : `That’s over ${Math.floor(MAX_LENGTH_M / METERS_PER_FOOT)} ft. For inches, end with ″.`;
  }
}

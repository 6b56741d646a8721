import { z } from 'zod';
import { MAX_COVERAGE_M2_PER_L, MIN_COVERAGE_M2_PER_L } from '@/constants/rooms';
import {
  LITRES_PER_QUART,
  QUARTS_PER_GALLON,
  SQUARE_METERS_PER_SQUARE_FOOT,
} from '@/constants/units';
import type { UnitSystem } from '@/types/settings.types';
import { roundToDecimals } from '@/utils/rooms/round-to-decimals';

export const COVERAGE_UNITS = {
  metric: {
    symbol: 'm²/L',
    name: 'Square meters per liter',
    m2PerL: 1,
    decimalCount: 2,
    typicalRange: '8 to 12',
  },
  imperial: {
    symbol: 'sq ft/gal',
    name: 'Square feet per gallon',
    m2PerL: SQUARE_METERS_PER_SQUARE_FOOT / (LITRES_PER_QUART * QUARTS_PER_GALLON),
    decimalCount: 0,
    typicalRange: '350 to 400',
  },
} as const;

/** Returns the coverage in the unit of `unitSystem`, without the unit's symbol. */
export function formatCoverage(coverageM2PerL: number, unitSystem: UnitSystem): string {
  const { m2PerL, decimalCount } = COVERAGE_UNITS[unitSystem];
  return String(roundToDecimals(coverageM2PerL / m2PerL, decimalCount));
}

/** Yields m²/L. Unchanged text yields exactly `initialM2PerL`, not the rounded text. */
export function createCoverageFormSchema(
  unitSystem: UnitSystem,
  initialM2PerL: number,
): z.ZodType<{ coverage: number }, { coverage: string }> {
  const { symbol, m2PerL } = COVERAGE_UNITS[unitSystem];
  const minimum = Math.ceil(MIN_COVERAGE_M2_PER_L / m2PerL);
  const maximum = Math.floor(MAX_COVERAGE_M2_PER_L / m2PerL);
  return z.object({
    coverage: z.string().transform((text, context) => {
      if (text === formatCoverage(initialM2PerL, unitSystem)) return initialM2PerL;
      const numberText = text.replace(symbol, '').replace(',', '.').trim();
      const value = /^[\d.]+$/.test(numberText) ? Number(numberText) : NaN;
      if (value >= minimum && value <= maximum) return value * m2PerL;
      context.addIssue(`Enter one number from ${minimum} to ${maximum}.`);
      return z.NEVER;
    }),
  });
}

import { z } from 'zod';
import type { Catalog } from '@/types/catalog.types';
import {
  CATALOG_FORMAT_VERSION,
  COLOR_ID_PATTERN,
  MAX_PAINT_COUNT,
} from '@/utils/catalog/catalog-format';

const MAX_LABEL_LENGTH = 80;
const MAX_BRAND_COUNT = 50;
const MAX_STANDARD_ROW_COUNT = 10_000;

/** One predicate per column: without a JIT, `z.array` takes too long over 200,000 elements. */
function createColumnSchema<Value>(isValid: (value: unknown) => boolean): z.ZodType<Value[]> {
  return z.custom<Value[]>(
    (column) =>
      Array.isArray(column) &&
      column.length > 0 &&
      column.length <= MAX_PAINT_COUNT &&
      column.every(isValid),
  );
}

function createIntegerColumnSchema(maximum: number): z.ZodType<number[]> {
  return createColumnSchema(
    (value) => typeof value === 'number' && value >= 0 && value <= maximum && value % 1 === 0,
  );
}

function createNumberColumnSchema(minimum: number, maximum: number): z.ZodType<number[]> {
  return createColumnSchema(
    (value) => typeof value === 'number' && value >= minimum && value <= maximum,
  );
}

function hasEqualLengths(columns: Record<string, readonly unknown[]>): boolean {
  return new Set(Object.values(columns).map((column) => column.length)).size === 1;
}

function hasValidReferences({ brands, paints, standards }: Catalog): boolean {
  const isInRange = (indexes: readonly number[], { length }: readonly string[]): boolean =>
    indexes.every((index) => index < length);
  return (
    isInRange(paints.brandIndexes, brands) &&
    isInRange(paints.pantoneIndexes, standards.pantone.codes) &&
    isInRange(paints.ralClassicIndexes, standards.ralClassic.codes) &&
    isInRange(paints.ncsIndexes, standards.ncs.codes)
  );
}

/** The search index separates names by line breaks. */
const labelColumnSchema = createColumnSchema<string>(
  (value) => typeof value === 'string' && value.length <= MAX_LABEL_LENGTH && !value.includes('\n'),
);

const paintsSchema = z
  .object({
    ids: createColumnSchema<string>(
      (value) => typeof value === 'string' && COLOR_ID_PATTERN.test(value),
    ),
    brandIndexes: createIntegerColumnSchema(MAX_BRAND_COUNT),
    codes: labelColumnSchema,
    names: labelColumnSchema,
    fullNameFlags: createIntegerColumnSchema(1),
    rgbValues: createIntegerColumnSchema(0xffffff),
    lrvValues: createIntegerColumnSchema(100),
    pantoneIndexes: createIntegerColumnSchema(MAX_STANDARD_ROW_COUNT),
    ralClassicIndexes: createIntegerColumnSchema(MAX_STANDARD_ROW_COUNT),
    ncsIndexes: createIntegerColumnSchema(MAX_STANDARD_ROW_COUNT),
  })
  .refine(hasEqualLengths)
  // Every paint needs a title: its full name, or else its code.
  .refine(({ fullNameFlags, names, codes }) =>
    fullNameFlags.every((flag, rowIndex) => (flag ? names : codes)[rowIndex] !== ''),
  );

const standardSchema = z
  .object({
    codes: labelColumnSchema,
    L: createNumberColumnSchema(0, 100),
    a: createNumberColumnSchema(-200, 200),
    b: createNumberColumnSchema(-200, 200),
  })
  .refine(hasEqualLengths)
  .refine(({ codes }) => codes.length <= MAX_STANDARD_ROW_COUNT);

/** Checks types, ranges and references. `parseCatalog` adds row order and id uniqueness. */
export const catalogSchema: z.ZodType<Catalog> = z
  .object({
    formatVersion: z.literal(CATALOG_FORMAT_VERSION),
    revision: z.int().positive(),
    brands: z
      .array(z.string().min(1).max(MAX_LABEL_LENGTH))
      .max(MAX_BRAND_COUNT)
      .refine((brands) => new Set(brands).size === brands.length),
    paints: paintsSchema,
    standards: z.object({
      pantone: standardSchema,
      ralClassic: standardSchema,
      ralDesign: standardSchema,
      ncs: standardSchema,
    }),
  })
  .refine(hasValidReferences);

import { z } from 'zod';
import type { Catalog, LabColumns } from '@/types/catalog.types';
import { CATALOG_FORMAT_VERSION } from '@/utils/catalog/catalog-format';
import { catalogSchema } from '@/utils/catalog/catalog-schema';
import { getPaintLabs } from '@/utils/catalog/get-paint-labs';
import { getRowIndexById } from '@/utils/catalog/get-row-index-by-id';
import { waitMilliseconds } from '@/utils/time/wait-milliseconds';

const MAX_CATALOG_TEXT_LENGTH = 4_000_000;

/** JavaScript engines round `Math.cbrt` differently in the last bits. */
const LIGHTNESS_TOLERANCE = 1e-12;

type RejectionReason =
  'oversized' | 'malformed' | 'unsupported-version' | 'unsorted' | 'duplicate-ids';

type CatalogParseResult =
  | { readonly status: 'parsed'; readonly catalog: Catalog }
  | { readonly status: 'invalid'; readonly reason: RejectionReason };

const headerSchema = z.object({ formatVersion: z.number() });

/** Validates the text of a catalog file, yielding between steps so that the UI stays responsive. */
export async function parseCatalog(text: string): Promise<CatalogParseResult> {
  if (text.length > MAX_CATALOG_TEXT_LENGTH) return createRejection('oversized');

  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) return createRejection('malformed');
  if (header.data.formatVersion !== CATALOG_FORMAT_VERSION)
    return createRejection('unsupported-version');

  await waitMilliseconds(0);
  const { data: catalog } = catalogSchema.safeParse(json);
  if (!catalog) return createRejection('malformed');

  await waitMilliseconds(0);
  const { paints, standards } = catalog;
  if (getRowIndexById(paints).size !== paints.ids.length) return createRejection('duplicate-ids');

  await waitMilliseconds(0);
  const tables = [getPaintLabs(paints), ...Object.values(standards)];
  return tables.every(isSortedByLightness)
    ? { status: 'parsed', catalog }
    : createRejection('unsorted');
}

function createRejection(reason: RejectionReason): CatalogParseResult {
  return { status: 'invalid', reason };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function isSortedByLightness({ L }: LabColumns): boolean {
  for (let rowIndex = 1; rowIndex < L.length; rowIndex++) {
    if (L[rowIndex - 1] - L[rowIndex] > LIGHTNESS_TOLERANCE) return false;
  }
  return true;
}

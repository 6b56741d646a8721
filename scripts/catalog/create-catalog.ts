import { BRANDS } from '@/constants/brands';
import { applySupplement } from '@/scripts/catalog/apply-supplement';
import { createPaintColumns } from '@/scripts/catalog/create-paint-columns';
import { readSourcePaints } from '@/scripts/catalog/read-source-paints';
import { readStandards } from '@/scripts/catalog/read-standards';
import type { Catalog } from '@/types/catalog.types';
import { CATALOG_FORMAT_VERSION } from '@/utils/catalog/catalog-format';

/** Increment with every change of content: an installed app accepts only a higher revision. */
const CATALOG_REVISION = 1;

export async function createCatalog(): Promise<Catalog> {
  const standards = readStandards();
  const paints = createPaintColumns(applySupplement(await readSourcePaints()), standards);
  return {
    formatVersion: CATALOG_FORMAT_VERSION,
    revision: CATALOG_REVISION,
    brands: BRANDS,
    paints,
    standards,
  };
}

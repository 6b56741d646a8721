// Usage: npm run build:catalog [-- outputDirectory]
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createCatalog } from '@/scripts/catalog/create-catalog';
import { resolveColorsOfYear } from '@/scripts/catalog/resolve-colors-of-year';
import { checkCatalogReplacement } from '@/utils/catalog/check-catalog-replacement';
import { parseCatalog } from '@/utils/catalog/parse-catalog';

const ASSET_DIRECTORY = 'assets/catalog';
const CATALOG_FILE_NAME = 'catalog.json';

async function buildCatalog(outputDirectory: string): Promise<void> {
  const catalog = await createCatalog();
  const picks = resolveColorsOfYear(catalog);
  const catalogText = `${JSON.stringify(catalog)}\n`;
  await assertPublishable(catalogText);

  writeFileSync(path.join(outputDirectory, CATALOG_FILE_NAME), catalogText);
  writeFileSync(
    path.join(outputDirectory, 'colors-of-year.json'),
    `${JSON.stringify(picks, null, 2)}\n`,
  );
  console.log(
    `Wrote ${catalog.paints.ids.length} paints and ${picks.length} picks to ${outputDirectory}`,
  );
}

/** Throws if an app that bundles the existing file would reject `catalogText` as a download. */
async function assertPublishable(catalogText: string): Promise<void> {
  const result = await parseCatalog(catalogText);
  if (result.status === 'invalid')
    throw new Error(`The built catalog is invalid: ${result.reason}`);

  const existingPath = path.join(ASSET_DIRECTORY, CATALOG_FILE_NAME);
  if (!existsSync(existingPath)) return;
  const existingText = readFileSync(existingPath, 'utf8');
  if (existingText === catalogText) return;

  const check = checkCatalogReplacement(JSON.parse(existingText), result.catalog);
  if (check.status === 'not-newer') {
    throw new Error('The content changed: increment CATALOG_REVISION in create-catalog.ts');
  }
  if (check.status === 'missing-ids') {
    throw new Error(`The build removes published color ids: ${check.missingIds.join(', ')}`);
  }
}

void buildCatalog(process.argv[2] ?? ASSET_DIRECTORY);

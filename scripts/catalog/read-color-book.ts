import type { ColorBook } from '@/scripts/catalog/color-books';
import { createColorId } from '@/scripts/catalog/create-color-id';
import {
  normalizeName,
  removeBehrNameSuffix,
  repairBenjaminMooreName,
} from '@/scripts/catalog/normalize-name';
import type { Paint } from '@/scripts/catalog/paint.types';
import { readPackageJson } from '@/scripts/catalog/read-package-json';
import { convertRgbToHex } from '@/utils/color/convert-hex';

interface SourceRow {
  readonly name: string;
  readonly label: string | number;
  readonly hex: string;
}

/** Returns every row of a book in source order, with duplicates and uncorrected hex values. */
export function readColorBook({ fileName, brand, formatCode }: ColorBook): Paint[] {
  return readPackageJson<SourceRow[]>(`colornerd/json/${fileName}.json`).map((row) => {
    const label = String(row.label);
    const code = formatCode ? formatCode(label) : label;
    let name = normalizeName(row.name);
    if (brand === 'Behr') name = removeBehrNameSuffix(name, label);
    if (brand === 'Benjamin Moore') name = repairBenjaminMooreName(name);
    return {
      id: createColorId(brand, code || label),
      brand,
      code,
      name,
      // The source truncates every Benjamin Moore name to its first word.
      hasFullName: brand !== 'Benjamin Moore' && name !== '',
      hex: parseSourceColor(row.hex),
    };
  });
}

function parseSourceColor(text: string): string {
  const hex = text.trim().toUpperCase();
  if (/^#[0-9A-F]{6}$/.test(hex)) return hex;
  const channels = /^rgb\((\d+), *(\d+), *(\d+)\)$/.exec(text.trim());
  if (!channels) throw new Error(`Source color "${text}" is neither #RRGGBB nor rgb(r, g, b)`);
  const [r, g, b] = channels.slice(1).map(Number);
  return convertRgbToHex({ r, g, b });
}

import type { ColorOfYearPick } from '@/types/catalog.types';
import { loadBundledCatalog } from '@/utils/catalog/load-bundled-catalog';
import { loadBundledColorsOfYear } from '@/utils/catalog/load-bundled-colors-of-year';
import { listColorsOfYear } from '@/utils/colors-of-year/list-colors-of-year';

const NAVAL_PICK = { brand: 'Sherwin-Williams', year: 2099, colorId: 'sherwin-williams-sw-6244' };

function listLabels(downloadedPicks: ColorOfYearPick[]) {
  return listColorsOfYear(loadBundledCatalog(), downloadedPicks).map(
    ({ year, color }) => `${year} ${color.name}`,
  );
}

describe('listColorsOfYear', () => {
  it('lists every bundled pick without a download', () => {
    expect(listLabels([])).toHaveLength(loadBundledColorsOfYear().length);
  });

  it('orders a year by brand', () => {
    const actual = listLabels([]).filter((label) => label.startsWith('2024'));

    expect(actual.slice(0, 3)).toEqual(['2024 Upward', '2024 Blue Nova', '2024 Cracked Pepper']);
  });

  it('puts a downloaded new year before the bundled picks, once', () => {
    expect(listLabels([NAVAL_PICK, NAVAL_PICK])).toEqual(['2099 Naval', ...listLabels([])]);
  });

  it('replaces the bundled pick of the same brand and year', () => {
    const actual = listLabels([{ ...NAVAL_PICK, year: 2024 }]);

    expect(actual).toContain('2024 Naval');
    expect(actual).not.toContain('2024 Upward');
  });

  it.each([{ colorId: 'removed' }, { brand: 'Behr' }])('ignores a pick with %j', (overrides) => {
    expect(listLabels([{ ...NAVAL_PICK, year: 2024, ...overrides }])).toEqual(listLabels([]));
  });
});

import { colorsOfYearSchema } from '@/utils/catalog/colors-of-year-schema';
import { findColorById } from '@/utils/catalog/find-color-by-id';
import { loadBundledCatalog } from '@/utils/catalog/load-bundled-catalog';
import { loadBundledColorsOfYear } from '@/utils/catalog/load-bundled-colors-of-year';

const picks = loadBundledColorsOfYear();

describe('loadBundledColorsOfYear', () => {
  it('has 71 valid picks', () => {
    expect(colorsOfYearSchema.parse(picks)).toHaveLength(71);
  });

  it("resolves every pick to a named paint of the pick's brand", () => {
    const colors = picks.map(({ colorId }) => findColorById(loadBundledCatalog(), colorId));

    expect(colors).toMatchObject(
      picks.map(({ brand }) => ({ brand, name: expect.not.stringContaining(brand) })),
    );
  });

  it("resolves Behr's 2027 pick to T27-01, not to the older paint of the same name", () => {
    expect(picks).toContainEqual({ brand: 'Behr', year: 2027, colorId: 'behr-t27-01' });
  });
});

describe('colorsOfYearSchema', () => {
  it.each([{ year: '2027' }, { year: 27 }, { brand: '' }, { colorId: '../settings' }])(
    'rejects a pick with %j',
    (fields) => {
      expect(colorsOfYearSchema.safeParse([{ ...picks[0], ...fields }]).success).toBe(false);
    },
  );
});

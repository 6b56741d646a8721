import { checkCatalogReplacement } from '@/utils/catalog/check-catalog-replacement';

const createCatalog = (revision, ids) => ({ revision, paints: { ids } });
const current = createCatalog(5, ['behr-12', 'behr-75']);

describe('checkCatalogReplacement', () => {
  it('accepts a higher revision that adds and reorders paints', () => {
    const candidate = createCatalog(6, ['behr-75', 'behr-13', 'behr-12']);

    expect(checkCatalogReplacement(current, candidate)).toEqual({ status: 'accepted' });
  });

  it.each([4, 5])('rejects revision %d in place of revision 5', (revision) => {
    const candidate = createCatalog(revision, ['behr-12', 'behr-75']);

    expect(checkCatalogReplacement(current, candidate)).toEqual({ status: 'not-newer' });
  });

  it('rejects a catalog that lacks a current id', () => {
    const candidate = createCatalog(6, ['behr-12', 'behr-13']);

    expect(checkCatalogReplacement(current, candidate)).toEqual({
      status: 'missing-ids',
      missingIds: ['behr-75'],
    });
  });
});

import { findColorById } from '@/utils/catalog/find-color-by-id';
import { formatColorSubtitle } from '@/utils/catalog/format-color-subtitle';
import { loadBundledCatalog } from '@/utils/catalog/load-bundled-catalog';

describe('formatColorSubtitle', () => {
  it.each([
    ['dunn-edwards-dec781', 'Dunn-Edwards · DEC781'],
    ['benjamin-moore-hc-172', 'Benjamin Moore · HC-172'],
    ['benjamin-moore-hc-1', 'Historical collection'],
    ['behr-yl-w15', 'Behr'],
    ['colorhouse-bisque-01', 'Colorhouse'],
    ['vista-paint-k-937', 'Vista Paint'],
  ])('formats %s as "%s"', (id, expected) => {
    expect(formatColorSubtitle(findColorById(loadBundledCatalog(), id))).toBe(expected);
  });
});

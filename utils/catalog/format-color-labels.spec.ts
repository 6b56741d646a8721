import { findColorById } from '@/utils/catalog/find-color-by-id';
import { formatColorLabels } from '@/utils/catalog/format-color-labels';
import { loadBundledCatalog } from '@/utils/catalog/load-bundled-catalog';

it.each([
  ['sherwin-williams-sw-6239', 'Upward', 'Sherwin-Williams · SW\u00A06239'],
  ['benjamin-moore-cc-932', 'Benjamin Moore CC-\u2060932', 'Designer Classics collection'],
])('keeps the code of %s on one line', (id, title, subtitle) => {
  expect(formatColorLabels(findColorById(loadBundledCatalog(), id))).toEqual({ title, subtitle });
});

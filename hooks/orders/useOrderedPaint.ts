import { COLORS } from '@/constants/design';
import { useCatalog } from '@/hooks/useCatalog';
import { findColorById } from '@/utils/catalog/find-color-by-id';
import { formatColorSubtitle } from '@/utils/catalog/format-color-subtitle';

interface OrderedPaint {
  readonly name: string;
  readonly subtitle: string;
  readonly hex: string;
}

/** An order stays readable even if the catalog lacks its paint. */
export function useOrderedPaint(colorId: string): OrderedPaint {
  const color = findColorById(useCatalog(), colorId);
  if (!color) return { name: 'Paint sample', subtitle: 'Not in this catalog', hex: COLORS.track };
  return { name: color.name, subtitle: formatColorSubtitle(color), hex: color.hex };
}

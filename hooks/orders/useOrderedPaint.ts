import { COLORS } from '@/constants/design';
import { MISSING_PAINT_NAME, MISSING_PAINT_SUBTITLE } from '@/constants/palettes';
import { useCatalog } from '@/hooks/useCatalog';
import { findColorById } from '@/utils/catalog/find-color-by-id';
import { formatColorLabels } from '@/utils/catalog/format-color-labels';

interface OrderedPaint {
  readonly name: string;
  readonly subtitle: string;
  readonly hex: string;
}

/** An order stays readable even if the catalog lacks its paint. */
export function useOrderedPaint(colorId: string): OrderedPaint {
  const color = findColorById(useCatalog(), colorId);
  if (!color)
    return { name: MISSING_PAINT_NAME, subtitle: MISSING_PAINT_SUBTITLE, hex: COLORS.track };
  const { title, subtitle } = formatColorLabels(color);
  return { name: title, subtitle, hex: color.hex };
}

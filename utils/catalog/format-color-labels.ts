import type { CatalogColor } from '@/types/catalog.types';
import { formatColorSubtitle } from '@/utils/catalog/format-color-subtitle';
import { preventLineBreaks } from '@/utils/text/prevent-line-breaks';

interface ColorLabels {
  readonly title: string;
  readonly subtitle: string;
}

/** A paint's two lines on a screen. Its code never wraps, so text to copy or export must not use them. */
export function formatColorLabels(color: CatalogColor): ColorLabels {
  return {
    title: color.name.replace(color.code, preventLineBreaks),
    subtitle: formatColorSubtitle(color).replace(color.code, preventLineBreaks),
  };
}

import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '@/components/List/ListRow';
import { Swatch } from '@/components/Paint/Swatch';
import type { CatalogColor } from '@/types/catalog.types';
import { formatColorSubtitle } from '@/utils/catalog/format-color-subtitle';

interface PaintRowProps extends Partial<ListRowProps> {
  readonly color: CatalogColor;
  /** A line below the brand and code. */
  readonly note?: string;
}

export function PaintRow({ color, note, ...rowProps }: PaintRowProps): ReactNode {
  const subtitle = formatColorSubtitle(color);
  return (
    <ListRow
      leading={<Swatch hex={color.hex} size={44} />}
      title={color.name}
      subtitle={note ? `${subtitle}\n${note}` : subtitle}
      {...rowProps}
    />
  );
}

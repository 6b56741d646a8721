import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '@/components/List/ListRow';
import { Swatch } from '@/components/Paint/Swatch';
import type { CatalogColor } from '@/types/catalog.types';
import { formatColorLabels } from '@/utils/catalog/format-color-labels';

interface PaintRowProps extends Partial<ListRowProps> {
  readonly color: CatalogColor;
  /** A line below the brand and code. */
  readonly note?: string;
}

export function PaintRow({ color, note, ...rowProps }: PaintRowProps): ReactNode {
  const { title, subtitle } = formatColorLabels(color);
  return (
    <ListRow
      leading={<Swatch hex={color.hex} size={44} />}
      title={title}
      subtitle={note ? `${subtitle}\n${note}` : subtitle}
      {...rowProps}
    />
  );
}

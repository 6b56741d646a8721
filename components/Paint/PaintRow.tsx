import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '@/components/List/ListRow';
import { Swatch } from '@/components/Paint/Swatch';
import type { CatalogColor } from '@/types/catalog.types';
import { formatColorSubtitle } from '@/utils/catalog/format-color-subtitle';

interface PaintRowProps extends Partial<ListRowProps> {
  readonly color: CatalogColor;
}

export function PaintRow({ color, ...rowProps }: PaintRowProps): ReactNode {
  return (
    <ListRow
      leading={<Swatch hex={color.hex} size={44} />}
      title={color.name}
      subtitle={formatColorSubtitle(color)}
      {...rowProps}
    />
  );
}

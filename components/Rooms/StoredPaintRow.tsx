import type { ReactNode } from 'react';
import { IconCircle } from '@/components/Icon/IconCircle';
import { ListRow, type ListRowProps } from '@/components/List/ListRow';
import { PaintRow } from '@/components/Paint/PaintRow';
import { MISSING_PAINT_NAME, MISSING_PAINT_SUBTITLE } from '@/constants/palettes';
import { usePaint } from '@/hooks/rooms/usePaint';

interface StoredPaintRowProps extends Pick<ListRowProps, 'onPress' | 'hasChevron'> {
  readonly colorId: string;
}

/** The row of a stored color id. If the catalog lacks it, the row says so and cannot be pressed. */
export function StoredPaintRow({ colorId, ...rowProps }: StoredPaintRowProps): ReactNode {
  const paint = usePaint(colorId);
  if (paint) return <PaintRow color={paint} {...rowProps} />;
  return (
    <ListRow
      leading={<IconCircle icon="help" size={44} tone="neutral" />}
      title={MISSING_PAINT_NAME}
      subtitle={MISSING_PAINT_SUBTITLE}
    />
  );
}

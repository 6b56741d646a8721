import { useState, type ReactNode } from 'react';
import { TextButton } from '@/components/Button/TextButton';
import { RowGroup } from '@/components/List/RowGroup';

const PAGE_SIZE = 20;

interface PagedRowsProps<Item> {
  readonly items: readonly Item[];
  readonly initialCount: number;
  /** Must return an element with a `key`. */
  readonly renderRow: (item: Item) => ReactNode;
}

/** The first rows of a list of any length, for a sheet, which does not virtualize its content. */
export function PagedRows<Item>({
  items,
  initialCount,
  renderRow,
}: PagedRowsProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <RowGroup>
      {items.slice(0, visibleCount).map(renderRow)}
      {items.length > visibleCount && (
        <TextButton label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </RowGroup>
  );
}

import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { Sheet } from '@/components/Sheet/Sheet';

export interface MenuItem extends ListRowProps {
  readonly onPress: () => void;
}

interface MenuSheetProps {
  readonly title: string;
  readonly items: readonly MenuItem[];
  /** Also called just before the chosen item's `onPress`. */
  readonly onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {items.map((item) => (
          <ListRow
            key={item.title}
            hasChevron={false}
            {...item}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { Card } from '@/components/Card/Card';
import { Divider } from '@/components/List/Divider';

/** A card with a hairline between its children. For a list of unbounded length use `ScreenList`. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card>
      {Children.toArray(children).flatMap((child, index) =>
        index === 0 ? [child] : [<Divider key={index} />, child],
      )}
    </Card>
  );
}

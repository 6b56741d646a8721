import type { ReactNode } from 'react';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { AppText } from '@/components/Text/AppText';
import {
  SAMPLE_PRICE_CENTS,
  SAMPLE_SHIPPING_CENTS,
  SAMPLE_TOTAL_CENTS,
} from '@/constants/sample-order';
import { formatPrice } from '@/utils/orders/format-price';

export function PriceSummary({ amountCents }: { readonly amountCents: number }): ReactNode {
  // After a price change the server gives only the total.
  const isItemized = amountCents === SAMPLE_TOTAL_CENTS;
  return (
    <RowGroup>
      {isItemized && <ListRow title="Sample" value={formatPrice(SAMPLE_PRICE_CENTS)} />}
      {isItemized && <ListRow title="Shipping" value={formatPrice(SAMPLE_SHIPPING_CENTS)} />}
      <ListRow
        title="Total"
        titleVariant="headline"
        subtitle={isItemized ? undefined : 'Sample and shipping'}
        trailing={<AppText variant="title">{formatPrice(amountCents)}</AppText>}
      />
    </RowGroup>
  );
}

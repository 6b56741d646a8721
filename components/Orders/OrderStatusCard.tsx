import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Chip/Badge';
import { IconCircle } from '@/components/Icon/IconCircle';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { ORDER_STAGE_TEXT } from '@/components/Orders/order-stage-text';
import { SampleSwatch } from '@/components/Orders/SampleSwatch';
import { AppText } from '@/components/Text/AppText';
import { COLORS, RADII, SPACING } from '@/constants/design';
import { openColorScreen } from '@/hooks/open-color-screen';
import { useOrderedPaint } from '@/hooks/orders/useOrderedPaint';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { SampleOrder } from '@/types/order.types';
import { formatPrice } from '@/utils/orders/format-price';
import { getOrderStage } from '@/utils/orders/order-stage';

export function OrderStatusCard({ order }: { readonly order: SampleOrder }): ReactNode {
  const paint = useOrderedPaint(order.colorId);
  const { badge, title, message } = ORDER_STAGE_TEXT[getOrderStage(order)];
  useAnnouncement(title);
  return (
    <RowGroup>
      <View style={styles.header}>
        <View>
          <SampleSwatch hex={paint.hex} size={124} />
          <View style={styles.statusIcon}>
            <IconCircle icon={badge.icon} tone={badge.tone} size={42} />
          </View>
        </View>
        <AppText role="heading" variant="display" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText color={COLORS.textSecondary} isCentered>
          {message}
        </AppText>
      </View>
      {!!order.orderNumber && (
        <ListRow
          title="Order number"
          trailing={
            <AppText selectable variant="headline">
              {order.orderNumber}
            </AppText>
          }
        />
      )}
      <ListRow
        title={paint.name}
        subtitle={paint.subtitle}
        value={formatPrice(order.amountCents)}
        onPress={() => openColorScreen(order.colorId, order.scanId)}
      />
      <ListRow title={format(order.createdAt, 'PP')} trailing={<Badge {...badge} />} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.lg, paddingTop: SPACING.xxl },
  statusIcon: {
    position: 'absolute',
    top: -18,
    right: -20,
    padding: 3,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.card,
  },
  title: { marginTop: SPACING.md },
});

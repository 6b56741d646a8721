import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Card } from '@/components/Card/Card';
import { Badge } from '@/components/Chip/Badge';
import { Icon } from '@/components/Icon/Icon';
import { ORDER_STAGE_TEXT } from '@/components/Orders/order-stage-text';
import { SampleSwatch } from '@/components/Orders/SampleSwatch';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING } from '@/constants/design';
import { useOrderedPaint } from '@/hooks/orders/useOrderedPaint';
import type { SampleOrder } from '@/types/order.types';
import { getOrderStage } from '@/utils/orders/order-stage';

export function OrderCard({ order }: { readonly order: SampleOrder }): ReactNode {
  const paint = useOrderedPaint(order.colorId);
  const orderId = order.serverId ?? order.id;
  return (
    <Card>
      <Touchable
        onPress={() => router.navigate({ pathname: '/orders/[orderId]', params: { orderId } })}
        style={styles.row}
      >
        <SampleSwatch hex={paint.hex} size={76} />
        <View style={styles.text}>
          <AppText variant="headline" numberOfLines={2}>
            {paint.name}
          </AppText>
          <View style={styles.details}>
            <AppText variant="caption" color={COLORS.textSecondary}>
              {format(order.createdAt, 'PP')}
            </AppText>
            <AppText variant="captionStrong" color={COLORS.textSecondary}>
              {order.orderNumber}
            </AppText>
          </View>
          <View style={styles.badge}>
            <Badge {...ORDER_STAGE_TEXT[getOrderStage(order)].badge} />
          </View>
        </View>
        <Icon name="chevron-forward" size={18} color={COLORS.textSecondary} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  badge: { alignItems: 'flex-start', marginTop: 6 },
});

import { router, useIsFocused, useNavigation, useRoute } from 'expo-router';
import { useEffect, useState } from 'react';
import { useRecords } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { orderStore } from '@/store/order-store';
import { isOrderPaid } from '@/utils/orders/order-stage';

/** Replaces the form with the confirmation once an order for `colorId` becomes paid, by any route. */
export function useConfirmationRedirect(colorId: string): void {
  const { haptics } = useServices();
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const isFocused = useIsFocused();
  const paidOrderIds = useRecords(orderStore)
    .filter((order) => order.colorId === colorId && isOrderPaid(order))
    .map((order) => order.serverId);
  const [initialPaidOrderIds] = useState(paidOrderIds);
  const orderId = paidOrderIds.find((id) => !initialPaidOrderIds.includes(id));

  useEffect(() => {
    if (orderId) haptics.playFeedback('success');
  }, [haptics, orderId]);

  useEffect(() => {
    if (!orderId) return;
    if (isFocused) {
      router.replace({ pathname: '/orders/[orderId]', params: { orderId } });
      return;
    }
    // The return link has already opened the confirmation, so the form only leaves the stack.
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ key }) => key !== routeKey);
      return { type: 'RESET', payload: { ...state, routes, index: routes.length - 1 } };
    });
  }, [isFocused, navigation, orderId, routeKey]);
}

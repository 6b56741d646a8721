import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { refreshOrder } from '@/hooks/orders/order-requests';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useServices } from '@/hooks/useServices';
import type { SampleOrder } from '@/types/order.types';

const POLL_INTERVAL_MS = 3000;

/** Polls `order` while the screen has focus. iOS shows its browser inside the active app. */
export function usePaymentPolling(order: SampleOrder | undefined): void {
  const services = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isPending = order && (order.status === 'paying' || !!order.checkoutUrl);
  useQuery({
    queryKey: ['order-payment', order?.id],
    queryFn: isPending ? () => refreshOrder(services, order) : skipToken,
    enabled: isFocused && isForeground,
    refetchInterval: POLL_INTERVAL_MS,
    retry: false,
  });
}

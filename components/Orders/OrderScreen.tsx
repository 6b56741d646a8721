import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { LoadingState } from '@/components/Feedback/LoadingState';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { MissingScreen } from '@/components/Layout/MissingScreen';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { ContactSummary } from '@/components/Orders/ContactSummary';
import { ORDER_STAGE_TEXT } from '@/components/Orders/order-stage-text';
import { OrderStatusCard } from '@/components/Orders/OrderStatusCard';
import { SyncFailureNotice } from '@/components/Orders/SyncFailureNotice';
import { useCloseBrowser } from '@/hooks/orders/useCloseBrowser';
import { useOrderSync } from '@/hooks/orders/useOrderSync';
import { usePaymentPolling } from '@/hooks/orders/usePaymentPolling';
import { useNavigateBack } from '@/hooks/useNavigateBack';
import { useRecords } from '@/hooks/useRecords';
import { orderStore } from '@/store/order-store';
import { getOrderStage, isOrderFinal } from '@/utils/orders/order-stage';

/** `orderId` is the server's id, as in the return link, or the local id of a draft. */
export function OrderScreen({ orderId }: { readonly orderId: string }): ReactNode {
  const navigateBack = useNavigateBack();
  const order = useRecords(orderStore).find(({ id, serverId }) => [serverId, id].includes(orderId));
  const { isSyncing, hasFailed, startSync } = useOrderSync();
  usePaymentPolling(order);
  useCloseBrowser();
  if (!order) return <MissingScreen subject="order" />;

  // A buyer who has just paid must not be told to pay while the check is still running.
  if (isSyncing && order.checkoutUrl) {
    return (
      <DetailScreen title="Your order">
        <LoadingState message="Checking your payment…" />
      </DetailScreen>
    );
  }

  const { resumeLabel } = ORDER_STAGE_TEXT[getOrderStage(order)];
  const { colorId, scanId } = order;
  const openForm = (): void =>
    router.dismissTo({ pathname: '/order-sample', params: { colorId, scanId } });

  return (
    <DetailScreen
      title="Your order"
      footer={
        <Button label={resumeLabel ?? 'Done'} onPress={resumeLabel ? openForm : navigateBack} />
      }
    >
      <ScreenScrollView>
        {hasFailed && !isOrderFinal(order) && <SyncFailureNotice onRetry={startSync} />}
        <OrderStatusCard order={order} />
        <SectionHeader title="Ship to" />
        <ContactSummary contact={order.contact} />
      </ScreenScrollView>
    </DetailScreen>
  );
}

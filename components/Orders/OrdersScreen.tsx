import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/Button/Button';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { ScreenList } from '@/components/Layout/ScreenList';
import { OrderCard } from '@/components/Orders/OrderCard';
import { SyncFailureNotice } from '@/components/Orders/SyncFailureNotice';
import { COLORS } from '@/constants/design';
import { useCloseBrowser } from '@/hooks/orders/useCloseBrowser';
import { useOrderSync } from '@/hooks/orders/useOrderSync';
import { useRecords } from '@/hooks/useRecords';
import { orderStore } from '@/store/order-store';
import { listCurrentOrders } from '@/utils/orders/list-current-orders';

export function OrdersScreen(): ReactNode {
  const orders = listCurrentOrders(useRecords(orderStore));
  const { isSyncing, hasFailed, startSync } = useOrderSync();
  useCloseBrowser();
  return (
    <DetailScreen
      title="Sample orders"
      action={
        isSyncing && <ActivityIndicator aria-label="Checking for updates" color={COLORS.accent} />
      }
    >
      <ScreenList
        data={orders}
        keyExtractor={(order) => order.id}
        renderItem={({ item }) => <OrderCard order={item} />}
        ListHeaderComponent={hasFailed ? <SyncFailureNotice onRetry={startSync} /> : null}
        ListEmptyComponent={
          <EmptyState
            icon="receipt-outline"
            title="No samples yet"
            message="A peel-and-stick sample shows a paint on your own wall before you buy the can."
          >
            <Button label="Search paints" onPress={() => router.navigate('/search')} />
          </EmptyState>
        }
      />
    </DetailScreen>
  );
}

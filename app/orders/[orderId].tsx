import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { OrderScreen } from '@/components/Orders/OrderScreen';

export default function OrderRoute(): ReactNode {
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  return <OrderScreen orderId={orderId} />;
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { OrderSampleScreen } from '@/components/Orders/OrderSampleScreen';

export default function OrderSampleRoute(): ReactNode {
  const { colorId = '', scanId } = useLocalSearchParams<{ colorId?: string; scanId?: string }>();
  return <OrderSampleScreen colorId={colorId} scanId={scanId} />;
}

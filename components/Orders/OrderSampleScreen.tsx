import type { ReactNode } from 'react';
import { MissingScreen } from '@/components/Layout/MissingScreen';
import { OrderForm } from '@/components/Orders/OrderForm';
import { useCatalog } from '@/hooks/useCatalog';
import { useRecord } from '@/hooks/useRecord';
import { scanStore } from '@/store/scan-store';
import { findColorById } from '@/utils/catalog/find-color-by-id';

interface OrderSampleScreenProps {
  readonly colorId: string;
  readonly scanId?: string;
}

export function OrderSampleScreen({ colorId, scanId }: OrderSampleScreenProps): ReactNode {
  const color = findColorById(useCatalog(), colorId);
  const scan = useRecord(scanStore, scanId);
  if (!color) return <MissingScreen subject="paint" />;
  return <OrderForm key={color.id} color={color} scan={scan} />;
}

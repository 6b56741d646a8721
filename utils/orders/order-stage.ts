import type { OrderStage, SampleOrder } from '@/types/order.types';

export function getOrderStage({ status, checkoutUrl }: SampleOrder): OrderStage {
  if (status === 'paying') return checkoutUrl ? 'awaiting-card' : 'processing';
  if (status === 'failed') return checkoutUrl ? 'declined' : 'closed';
  return status;
}

export function isOrderPaid({ status }: Pick<SampleOrder, 'status'>): boolean {
  return status === 'paid' || status === 'shipped';
}

/** A final order never changes on the server. */
export function isOrderFinal(order: SampleOrder): boolean {
  return ['closed', 'shipped'].includes(getOrderStage(order));
}

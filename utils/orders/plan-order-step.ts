import type { OrderInput, SampleOrder } from '@/types/order.types';
import { findUnpaidOrder } from '@/utils/orders/find-unpaid-order';
import { isSameContact } from '@/utils/orders/is-same-contact';
import { getOrderStage } from '@/utils/orders/order-stage';

const REPEAT_WINDOW_MS = 10 * 60 * 1000;

type OrderStep =
  /** Ask the buyer, then create. `order` is the recent purchase. */
  | { readonly action: 'confirm-repeat'; readonly order: SampleOrder }
  /** Send the input under a new key. */
  | { readonly action: 'create'; readonly replacesOrderId?: string }
  /** Send `order`, which equals the input, under its own key. */
  | { readonly action: 'resend'; readonly order: SampleOrder }
  /** The input differs from `order`, which cannot be replaced until its outcome is known. */
  | { readonly action: 'resolve'; readonly order: SampleOrder };

function isRecentPurchase({ confirmedAt }: SampleOrder, now: Date): boolean {
  return !!confirmedAt && Math.abs(now.getTime() - Date.parse(confirmedAt)) <= REPEAT_WINDOW_MS;
}

/** Decides what Pay does next, such that one purchase never has two payable orders. */
export function planOrderStep(
  orders: readonly SampleOrder[],
  { colorId, contact, amountCents }: OrderInput,
  now: Date,
): OrderStep {
  const order = findUnpaidOrder(orders, colorId);
  if (!order) {
    const purchase = orders.find((item) => item.colorId === colorId && isRecentPurchase(item, now));
    return purchase ? { action: 'confirm-repeat', order: purchase } : { action: 'create' };
  }

  const stage = getOrderStage(order);
  const isUnchanged = order.amountCents === amountCents && isSameContact(order.contact, contact);
  if (isUnchanged && stage !== 'closed') return { action: 'resend', order };
  if (stage === 'draft' || stage === 'processing') return { action: 'resolve', order };
  return { action: 'create', replacesOrderId: order.serverId };
}

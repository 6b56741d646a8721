import { orderStore } from '@/store/order-store';
import type { OrderResponse } from '@/types/order-api.types';
import type { SampleOrder, SubmissionResult } from '@/types/order.types';
import type { Services } from '@/types/services.types';
import { applyOrderResponse } from '@/utils/orders/apply-order-response';
import { classifyOrderFailure } from '@/utils/orders/classify-order-failure';
import { isOrderPaid } from '@/utils/orders/order-stage';

export type OrderServices = Pick<Services, 'api' | 'clock'>;

/** `unknown-order`: the server has no such order. For a draft, its request never arrived. */
type RefreshResult = SubmissionResult | { readonly type: 'unknown-order' };

/** The server creates no replacement for an order that is paid or being paid. */
async function deleteReplacementDrafts(serverId: string): Promise<void> {
  const draftIds = orderStore
    .listRecords()
    .filter(({ status, replacesOrderId }) => status === 'draft' && replacesOrderId === serverId)
    .map(({ id }) => id);
  if (draftIds.length > 0) await orderStore.deleteRecords(draftIds);
}

async function saveResponse(
  { clock }: OrderServices,
  requestedOrder: SampleOrder,
  response: OrderResponse,
): Promise<SubmissionResult> {
  // The response to a replacement is the replaced order if that one was paid first.
  const order =
    orderStore.listRecords().find(({ serverId }) => serverId === response.id) ?? requestedOrder;
  const applyResponse = (record: SampleOrder): SampleOrder =>
    applyOrderResponse(record, response, clock.getNow());

  if (applyResponse(order) !== order) await orderStore.updateRecord(order.id, applyResponse);
  if (isOrderPaid(response) || order.id !== requestedOrder.id)
    await deleteReplacementDrafts(response.id);
  return { type: 'responded', order: orderStore.getRecord(order.id) ?? applyResponse(order) };
}

/** Sends a stored order under its key and stores the response. It rejects only if storage fails. */
export async function sendOrder(
  services: OrderServices,
  order: SampleOrder,
): Promise<SubmissionResult> {
  const { id, colorId, contact, amountCents, replacesOrderId } = order;
  const result = await services.api.createOrder(
    { colorId, contact, amountCents, replacesOrderId },
    id,
  );
  if (result.status === 'ok') return saveResponse(services, order, result.order);

  const failure = classifyOrderFailure(result);
  const mayExistOnServer =
    !!order.serverId || ['unreachable', 'unavailable'].includes(failure.type);
  if (!mayExistOnServer) await orderStore.deleteRecords([id]);
  return failure;
}

/** Stores the server's state of `order`. Unlike `sendOrder`, it never creates an order. */
export async function refreshOrder(
  services: OrderServices,
  order: SampleOrder,
): Promise<RefreshResult> {
  const { api } = services;
  const result = await (order.serverId
    ? api.fetchOrder(order.serverId)
    : api.fetchOrderByKey(order.id));
  if (result.status === 'ok') return saveResponse(services, order, result.order);
  const isUnknown = result.status === 'rejected' && result.error.code === 'not_found';
  return isUnknown ? { type: 'unknown-order' } : classifyOrderFailure(result);
}

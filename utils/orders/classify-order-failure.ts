import type { OrderFailure } from '@/types/api-client.types';
import type { SubmissionFailure } from '@/types/order.types';
import { CONTACT_FIELD_NAMES } from '@/utils/orders/is-same-contact';

/** No result of this function is a decline: only an order's own status says that. */
export function classifyOrderFailure(failure: OrderFailure): SubmissionFailure {
  if (failure.status === 'unreachable') return { type: 'unreachable' };

  const { error } = failure;
  if (error.code === 'price_changed')
    return { type: 'price-changed', amountCents: error.amountCents };
  if (error.code === 'unknown_color') return { type: 'unknown-color' };
  if (error.code !== 'invalid_request') return { type: 'unavailable' };

  const entries = CONTACT_FIELD_NAMES.map((name) => [
    name,
    error.fieldErrors?.[`contact.${name}`],
  ]).filter(([, message]) => message);
  if (entries.length === 0) return { type: 'unavailable' };
  return { type: 'invalid-contact', messages: Object.fromEntries(entries) };
}

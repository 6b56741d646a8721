import type { OrderContact } from '@/types/order-api.types';
import type { SampleOrder } from '@/types/order.types';
import { contactSchema } from '@/utils/orders/contact-schema';
import { isSameContact } from '@/utils/orders/is-same-contact';
import { isOrderPaid } from '@/utils/orders/order-stage';

/** Returns `formValues`, parsed, if a paid order has that contact; otherwise null. */
export function findConfirmedContact(
  orders: readonly SampleOrder[],
  formValues: Partial<OrderContact> | undefined,
): OrderContact | null {
  const contact = contactSchema.safeParse(formValues).data;
  if (!contact) return null;
  return orders.some((order) => isOrderPaid(order) && isSameContact(order.contact, contact))
    ? contact
    : null;
}

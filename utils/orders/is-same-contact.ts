import type { OrderContact } from '@/types/order-api.types';
import { contactSchema } from '@/utils/orders/contact-schema';

export const CONTACT_FIELD_NAMES = contactSchema.keyof().options;

export function isSameContact(first: OrderContact, second: OrderContact): boolean {
  return CONTACT_FIELD_NAMES.every((fieldName) => first[fieldName] === second[fieldName]);
}

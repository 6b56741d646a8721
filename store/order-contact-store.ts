import { createValueStore } from '@/store/create-value-store';
import { storedContactSchema } from '@/utils/orders/sample-order-schema';

/** The order form's text as last typed, valid or not. */
export const orderContactStore = createValueStore('order-contact', storedContactSchema, {
  initialValue: { name: '', line1: '', city: '', region: '', postal: '', email: '' },
});

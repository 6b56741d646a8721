import { createRecordStore } from '@/store/create-record-store';
import { sampleOrderSchema } from '@/utils/orders/sample-order-schema';

export const orderStore = createRecordStore('order', sampleOrderSchema);

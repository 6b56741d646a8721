import { orderContactStore } from '@/store/order-contact-store';
import { orderStore } from '@/store/order-store';
import { createMemoryStorage } from '@/test/create-memory-storage';

export const UNREACHABLE = { status: 'unreachable' };

export function createOrderResult(status, overrides = {}) {
  return {
    status: 'ok',
    order: { id: 'server-1', orderNumber: 'SL-ZJNJ1MJB', status, ...overrides },
  };
}

export function createRejection(code, details = {}) {
  return { status: 'rejected', error: { code, message: '', ...details } };
}

/** Stores `orders`, and returns services whose API is unreachable until a test scripts it. */
export async function createOrderServices(orders = []) {
  const storage = createMemoryStorage();
  await Promise.all([orderStore.hydrate(storage), orderContactStore.hydrate(storage)]);
  await orderStore.saveRecords(orders);
  return {
    storage,
    clock: { getNow: () => new Date('2026-03-14T17:35:00.000Z') },
    api: {
      createOrder: jest.fn().mockResolvedValue(UNREACHABLE),
      fetchOrder: jest.fn().mockResolvedValue(UNREACHABLE),
      fetchOrderByKey: jest.fn().mockResolvedValue(UNREACHABLE),
    },
  };
}

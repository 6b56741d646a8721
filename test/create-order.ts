import type { SampleOrder } from '@/types/order.types';

export const COLOR_ID = 'sherwin-williams-sw-6244';

export const CONTACT = {
  name: 'Ada Park',
  line1: '12 Elm St',
  city: 'Allston',
  region: 'MA',
  postal: '02134',
  email: 'ada@example.com',
};

/** A request that the server has not answered. */
export function createDraftOrder(overrides: Partial<SampleOrder> = {}): SampleOrder {
  return {
    id: 'key-1',
    createdAt: '2026-03-14T17:30:00.000Z',
    colorId: COLOR_ID,
    contact: CONTACT,
    amountCents: 890,
    status: 'draft',
    ...overrides,
  };
}

/** A paid order. */
export function createOrder(overrides: Partial<SampleOrder> = {}): SampleOrder {
  return createDraftOrder({
    status: 'paid',
    serverId: 'server-1',
    orderNumber: 'SL-ZJNJ1MJB',
    ...overrides,
  });
}

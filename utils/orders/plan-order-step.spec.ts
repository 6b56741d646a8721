import { COLOR_ID, CONTACT, createDraftOrder, createOrder } from '@/test/create-order';
import { planOrderStep } from '@/utils/orders/plan-order-step';

const NOW = new Date('2026-03-14T18:00:00.000Z');
const INPUT = { colorId: COLOR_ID, contact: CONTACT, amountCents: 890 };
const EDITED_INPUT = { ...INPUT, contact: { ...CONTACT, line1: '14 Elm St' } };
const checkoutUrl = 'https://checkout.test/1';

const ORDERS_BY_STAGE = {
  draft: createDraftOrder(),
  processing: createOrder({ status: 'paying' }),
  'awaiting-card': createOrder({ status: 'paying', checkoutUrl }),
  declined: createOrder({ status: 'failed', checkoutUrl }),
  closed: createOrder({ status: 'failed' }),
};

it('creates the first order', () => {
  expect(planOrderStep([], INPUT, NOW)).toEqual({ action: 'create' });
});

it.each(['draft', 'processing', 'awaiting-card', 'declined'])(
  'resends an unchanged %s order',
  (stage) => {
    const order = ORDERS_BY_STAGE[stage];

    expect(planOrderStep([order], INPUT, NOW)).toEqual({ action: 'resend', order });
  },
);

it.each(['draft', 'processing'])('resolves a %s order before it applies an edit', (stage) => {
  const order = ORDERS_BY_STAGE[stage];

  expect(planOrderStep([order], EDITED_INPUT, NOW)).toEqual({ action: 'resolve', order });
});

it.each([
  ['awaiting-card', 'an edited address', EDITED_INPUT],
  ['declined', 'an edited address', EDITED_INPUT],
  ['declined', 'a new total', { ...INPUT, amountCents: 990 }],
  ['closed', 'no change', INPUT],
])('replaces the %s order after %s', (stage, _change, input) => {
  const step = planOrderStep([ORDERS_BY_STAGE[stage]], input, NOW);

  expect(step).toEqual({ action: 'create', replacesOrderId: 'server-1' });
});

it('follows a replacement that a clock change has sorted after the replaced order', () => {
  const replacement = createDraftOrder({ id: 'key-2', replacesOrderId: 'server-1' });

  const step = planOrderStep([ORDERS_BY_STAGE.declined, replacement], INPUT, NOW);

  expect(step).toEqual({ action: 'resend', order: replacement });
});

it.each([
  ['2026-03-14T17:59:59.000Z', 'confirm-repeat'],
  ['2026-03-14T17:50:00.000Z', 'confirm-repeat'],
  ['2026-03-14T17:49:59.000Z', 'create'],
  ['2026-03-15T18:00:00.000Z', 'create'],
])('at 18:00, follows a payment confirmed at %s with %s', (confirmedAt, expected) => {
  expect(planOrderStep([createOrder({ confirmedAt })], INPUT, NOW).action).toBe(expected);
});

it('does not ask again when the repeat order has failed', () => {
  const purchase = createOrder({
    id: 'key-0',
    serverId: 'server-0',
    confirmedAt: NOW.toISOString(),
  });

  const step = planOrderStep([ORDERS_BY_STAGE.closed, purchase], INPUT, NOW);

  expect(step).toEqual({ action: 'create', replacesOrderId: 'server-1' });
});

it('ignores the orders of other colors', () => {
  const orders = [
    createDraftOrder({ colorId: 'behr-mq1-15' }),
    createOrder({ colorId: 'behr-mq1-15', confirmedAt: NOW.toISOString() }),
  ];

  expect(planOrderStep(orders, INPUT, NOW)).toEqual({ action: 'create' });
});

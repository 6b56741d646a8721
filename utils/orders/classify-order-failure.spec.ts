import { classifyOrderFailure } from '@/utils/orders/classify-order-failure';

it.each([
  [{ code: 'service_unavailable' }, { type: 'unavailable' }],
  [{ code: 'rate_limited' }, { type: 'unavailable' }],
  [{ code: 'unknown_color' }, { type: 'unknown-color' }],
  [
    { code: 'price_changed', amountCents: 990 },
    { type: 'price-changed', amountCents: 990 },
  ],
  [{ code: 'invalid_request', fieldErrors: { colorId: 'Too long' } }, { type: 'unavailable' }],
  [
    { code: 'invalid_request', fieldErrors: { 'contact.postal': 'Enter your ZIP code.' } },
    { type: 'invalid-contact', messages: { postal: 'Enter your ZIP code.' } },
  ],
])('classifies %j as %j', (error, expected) => {
  expect(classifyOrderFailure({ status: 'rejected', error })).toEqual(expected);
});

import { createDraftOrder, createOrder } from '@/test/create-order';
import { getPaymentProblem } from '@/utils/orders/get-payment-problem';

it('reports nothing on a new form', () => {
  expect(getPaymentProblem(null, undefined)).toBeNull();
});

it('reports nothing after a cancelled repeat', () => {
  expect(getPaymentProblem({ type: 'cancelled' }, undefined)).toBeNull();
});

it('prefers the failure of the last tap to the stage of the order', () => {
  expect(getPaymentProblem({ type: 'unreachable' }, createDraftOrder())).toBe('unreachable');
});

it('reports a decline if Pay itself returned a failed order', () => {
  const order = createOrder({ status: 'failed' });

  expect(getPaymentProblem({ type: 'responded', order }, order)).toBe('declined');
});

it('does not report a decline if the payment page expired later', () => {
  const order = createOrder({ status: 'paying', checkoutUrl: 'https://checkout.test/1' });

  expect(getPaymentProblem({ type: 'responded', order }, createOrder({ status: 'failed' }))).toBe(
    'closed',
  );
});

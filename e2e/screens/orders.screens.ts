import { expect, test } from '@/e2e/support/fixtures';
import { createOrderFormDriver, FORM_PATH, ORDERS_URL_PATTERN } from '@/e2e/support/order-fixtures';
import { CONTACT, createDraftOrder, createOrder } from '@/test/create-order';
import { createScan } from '@/test/create-scan';

const STATUS_URL_PATTERN = /\/sample-orders\/.+/;
const LONG_CONTACT = {
  name: 'Alexandria Montgomery-Featherstonehaugh',
  line1: '12345 North Martin Luther King Jr. Boulevard, Apartment 1204',
  city: 'Rancho Santa Margarita',
  region: 'CA',
  postal: '92688-1234',
  email: 'alexandria.montgomery.featherstonehaugh@example.com',
};

const ORDERS = [
  createOrder(),
  createOrder({
    id: 'key-2',
    serverId: 'server-2',
    orderNumber: 'SL-4WQ8M2KD',
    createdAt: '2026-03-12T17:30:00.000Z',
    colorId: 'behr-mq1-15',
    contact: LONG_CONTACT,
    status: 'paying',
    checkoutUrl: 'https://checkout.test/2',
  }),
  createOrder({
    id: 'key-3',
    serverId: 'server-3',
    orderNumber: 'SL-H7T0XB35',
    createdAt: '2026-03-02T17:30:00.000Z',
    colorId: 'sherwin-williams-sw-7757',
    status: 'shipped',
  }),
  createOrder({
    id: 'key-4',
    serverId: 'server-4',
    orderNumber: 'SL-9RC6VN1E',
    createdAt: '2026-02-20T17:30:00.000Z',
    colorId: 'dunn-edwards-dec781',
    status: 'failed',
  }),
  createDraftOrder({ id: 'key-5', createdAt: '2026-02-11T17:30:00.000Z', colorId: 'removed' }),
];

function answerStatus(route) {
  const order = ORDERS.find(({ serverId }) => route.request().url().endsWith(serverId));
  if (!order) return route.fulfill({ status: 404, json: { code: 'not_found', message: '' } });
  return route.fulfill({ json: { ...order, id: order.serverId } });
}

test('order form', async ({ app, page }) => {
  const form = createOrderFormDriver(page);
  await app.launch({ path: FORM_PATH });
  await expect(app.getText('Ships within the US')).toBeVisible();
  await app.captureScreen('order-form-empty');

  await form.fillContact({ line1: '', region: 'Ontario', postal: '021', email: 'ada@' });
  await form.tapPay();
  await app.getText('Enter a US state, like CA.').scrollIntoViewIfNeeded();
  await app.captureScreen('order-form-errors');

  await form.fillContact();
  await page.route(ORDERS_URL_PATTERN, () => undefined, { times: 1 });
  await form.tapPay();
  await expect(app.getButton('Pay $8.90')).toBeDisabled();
  await app.captureScreen('order-form-paying');
  await expect(app.getText('No connection – try again')).toBeVisible({ timeout: 30_000 });
  await app.captureScreen('order-form-offline');

  const priceError = { code: 'price_changed', message: '', amountCents: 990 };
  await page.route(ORDERS_URL_PATTERN, (route) => route.fulfill({ status: 422, json: priceError }));
  await form.tapPay();
  await expect(app.getText('The price has changed')).toBeVisible();
  await app.getText('We never see your card number').scrollIntoViewIfNeeded();
  await app.captureScreen('order-form-price-changed');

  const declinedOrder = { id: 'server-1', orderNumber: 'SL-ZJNJ1MJB', status: 'failed' };
  await page.route(ORDERS_URL_PATTERN, (route) => route.fulfill({ json: declinedOrder }));
  await form.tapPay();
  await expect(app.getText('Your card was declined')).toBeVisible();
  await app.getText('Peel-and-stick sample').scrollIntoViewIfNeeded();
  await app.captureScreen('order-form-declined');
});

test('order form with a remembered address and a rough match', async ({ app }) => {
  await app.launch({
    path: '/order-sample?colorId=sherwin-williams-sw-7757&scanId=scan-1',
    records: {
      order: [createOrder({ status: 'shipped' })],
      scan: [createScan({ isCalibrated: false, method: 'ambient', lightState: 'warm' })],
    },
    values: { 'order-contact': CONTACT },
  });
  await expect(app.getButton('Edit address')).toBeVisible();
  await app.captureScreen('order-form-remembered');
});

test('empty order list', async ({ app }) => {
  await app.launch({ path: '/orders' });
  await expect(app.getText('No samples yet')).toBeVisible();
  await app.captureScreen('orders-empty');
});

test('order list and statuses', async ({ app, page }) => {
  await app.launch({ path: '/orders', records: { order: ORDERS } });
  await expect(app.getButton('Try again')).toBeVisible();
  await app.captureScreen('orders-offline');

  await page.route(STATUS_URL_PATTERN, answerStatus);
  await app.tapButton('Try again');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await app.captureScreen('orders-list');

  for (const [badge, buttonLabel, name] of [
    [/Paid/, 'Done', 'order-confirmed'],
    [/Shipped/, 'Done', 'order-shipped'],
    [/Payment failed/, 'Try again', 'order-failed'],
  ] as const) {
    await app.tapButton(badge);
    await expect(app.getButton(buttonLabel)).toBeVisible();
    await app.captureScreen(name);
    await app.tapButton('Back');
  }

  const heldRoute = new Promise((resolve) => page.route(STATUS_URL_PATTERN, resolve, { times: 1 }));
  await app.tapButton(/Payment due/);
  await expect(app.getText('Checking your payment…')).toBeVisible();
  await app.captureScreen('order-checking');
  await answerStatus(await heldRoute);
  await app.getText(LONG_CONTACT.email).scrollIntoViewIfNeeded();
  await app.captureScreen('order-awaiting-payment');
});

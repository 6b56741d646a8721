import { expect } from '@/e2e/support/fixtures';
import { FORM_PATH, ORDERS_URL_PATTERN, test } from '@/e2e/support/order-fixtures';
import { CONTACT } from '@/test/create-order';

const HOSTED_PAGE_EMAIL = 'checkout@example.com';
const NO_CONNECTION = 'No connection – try again';

function launchFilledForm(app, email = CONTACT.email) {
  return app.launch({ path: FORM_PATH, values: { 'order-contact': { ...CONTACT, email } } });
}

/** The next order reaches the server, and `handleRoute` decides what the app gets instead of the response. */
function dropNextResponse(page, handleRoute = () => undefined) {
  return page.route(ORDERS_URL_PATTERN, (route) => route.fetch().then(() => handleRoute(route)), {
    times: 1,
  });
}

test('a double tap creates one order and opens one payment page', async ({
  app,
  page,
  listServerOrders,
}) => {
  await launchFilledForm(app, HOSTED_PAGE_EMAIL);

  await app.getButton('Pay $8.90').dblclick();
  await app.tapButton('Close browser');

  await expect(app.getText('Payment not finished')).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
  expect(await listServerOrders()).toMatchObject([{ state: 'open' }]);
});

test('after 15 s without a response the form is kept, and a retry finds the same order', async ({
  app,
  form,
  page,
  listServerOrders,
}) => {
  await launchFilledForm(app);
  await dropNextResponse(page);

  await form.tapPay();
  await expect(app.getText(NO_CONNECTION)).toBeVisible({ timeout: 30_000 });
  expect(await form.readContact()).toEqual(CONTACT);
  const [draft] = await app.readRows('order');
  expect(draft.status).toBe('draft');
  await form.tapPay();

  await expect(app.getText('Order confirmed')).toBeVisible();
  expect(await listServerOrders()).toMatchObject([{ state: 'paid', idempotencyKey: draft.id }]);
});

test('an address corrected after a request that never arrived is the only one ordered', async ({
  app,
  form,
  page,
  listServerOrders,
}) => {
  await launchFilledForm(app);
  await page.route(ORDERS_URL_PATTERN, (route) => route.abort(), { times: 1 });
  await form.tapPay();
  await expect(app.getText(NO_CONNECTION)).toBeVisible();
  const [draft] = await app.readRows('order');

  await form.getField('line1').fill('14 Elm St');
  await form.tapPay();

  await expect(app.getText('Order confirmed')).toBeVisible();
  const orders = await listServerOrders();
  expect(orders).toMatchObject([{ state: 'paid', line1: '14 Elm St' }]);
  expect(orders[0].idempotencyKey).not.toBe(draft.id);
});

test('an edit after a paid request whose response was lost does not pay twice', async ({
  app,
  form,
  page,
  listServerOrders,
}) => {
  await launchFilledForm(app);
  await dropNextResponse(page, (route) => route.abort());
  await form.tapPay();
  await expect(app.getText(NO_CONNECTION)).toBeVisible();

  await form.getField('line1').fill('14 Elm St');
  await form.tapPay();

  await expect(page.getByRole('alertdialog')).toContainText('it ships to 12 Elm St');
  expect(await listServerOrders()).toMatchObject([{ state: 'paid', line1: '12 Elm St' }]);
});

test('a launch finds the payment of a request during which the app was killed', async ({
  app,
  form,
  page,
  listServerOrders,
}) => {
  await launchFilledForm(app);
  await dropNextResponse(page);
  await form.tapPay();
  await expect.poll(listServerOrders).toMatchObject([{ state: 'paid' }]);

  await page.goto('/palettes');

  await expect.poll(() => app.readRows('order')).toMatchObject([{ status: 'paid' }]);
});

test('after the app is killed on the payment page, Pay reopens the same page', async ({
  app,
  form,
  page,
  listServerOrders,
}) => {
  await launchFilledForm(app, HOSTED_PAGE_EMAIL);
  await form.tapPay();
  const checkoutUrl = await page.locator('iframe').getAttribute('src');

  await page.goto('/orders');
  await app.tapButton(/Payment due/);
  await app.tapButton('Finish order');
  await form.tapPay();

  await expect(page.locator('iframe')).toHaveAttribute('src', checkoutUrl);
  expect(await listServerOrders()).toHaveLength(1);
});

test('a decline, then a good card on that page, closes the browser on the confirmation', async ({
  app,
  form,
  page,
  listServerOrders,
}) => {
  await launchFilledForm(app, HOSTED_PAGE_EMAIL);
  await form.tapPay();

  await form.submitCard('Decline');
  await expect.poll(() => app.readRows('order')).toMatchObject([{ status: 'failed' }]);
  await form.submitCard('Pay');

  await expect(app.getText('Order confirmed')).toBeVisible();
  await expect(page.locator('iframe')).toHaveCount(0);
  expect(await listServerOrders()).toMatchObject([{ state: 'paid' }]);
});

test('a decline, then an edit, expires the old page and lists one order', async ({
  app,
  form,
  page,
  listServerOrders,
}) => {
  await launchFilledForm(app, HOSTED_PAGE_EMAIL);
  await form.tapPay();
  await form.submitCard('Decline');
  await expect(page.frameLocator('iframe').getByText('Your card was declined.')).toBeVisible();
  await app.tapButton('Close browser');
  await expect(app.getText('Your card was declined')).toBeVisible();

  await form.getField('email').fill(CONTACT.email);
  await form.tapPay();

  await expect(app.getText('Order confirmed')).toBeVisible();
  const orders = await listServerOrders();
  expect(orders).toMatchObject([
    { state: 'expired' },
    { state: 'paid', replacesOrderId: orders[0].id },
  ]);
  await page.goto('/orders');
  await expect(app.getButton(/^Naval/)).toHaveText([/Paid/]);
});

test('an outage is not shown as a decline', async ({ app, form, page }) => {
  const json = { code: 'service_unavailable', message: '' };
  await page.route(ORDERS_URL_PATTERN, (route) => route.fulfill({ status: 503, json }));
  await launchFilledForm(app);

  await form.tapPay();

  await expect(page.getByRole('alert')).toContainText('We can’t take orders right now');
  expect(await app.readRows('order')).toMatchObject([{ status: 'draft' }]);
});

test('nothing is ordered if the request key cannot be stored', async ({
  app,
  form,
  listServerOrders,
}) => {
  await launchFilledForm(app);
  await app.setDevControls({ Storage: 'Writes fail' });

  await form.tapPay();

  await expect(app.getText('That didn’t save.')).toBeVisible();
  expect(await listServerOrders()).toEqual([]);
});

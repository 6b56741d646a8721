import { expect } from '@/e2e/support/fixtures';
import { FORM_PATH, ORDERS_URL_PATTERN, test } from '@/e2e/support/order-fixtures';
import { COLOR_ID, CONTACT, createOrder } from '@/test/create-order';
import { createScan } from '@/test/create-scan';

test('acceptance check 8: a declined card fails the order, shows a message and keeps the form', async ({
  app,
  form,
  listServerOrders,
}) => {
  await app.launch({ path: `/color/${COLOR_ID}` });
  await app.tapButton('Order sample');
  await form.fillContact({ email: 'declined@example.com' });

  await form.tapPay();

  await expect(app.getText('Your card was declined')).toBeVisible();
  expect(await form.readContact()).toEqual({ ...CONTACT, email: 'declined@example.com' });
  expect(await app.readRows('order')).toMatchObject([{ status: 'failed' }]);
  expect(await listServerOrders()).toMatchObject([{ state: 'declined' }]);
});

test('a ZIP+4 code, a name with an emoji and a padded e-mail address are ordered intact', async ({
  app,
  form,
  listServerOrders,
}) => {
  await app.launch({ path: FORM_PATH });
  await form.fillContact({ name: 'Zoë O’Neil 🎨', postal: '02134-1234', email: ' A@Example.com ' });

  await app.tapButton('Pay $8.90');

  await expect(app.getText('Order confirmed')).toBeVisible();
  const [order] = await listServerOrders();
  expect(order).toMatchObject({
    name: 'Zoë O’Neil 🎨',
    postal: '02134-1234',
    email: 'A@Example.com',
    amountCents: 890,
    state: 'paid',
  });
  await expect(app.getText(order.orderNumber)).toBeVisible();
});

test('an order from a Result keeps the scan’s labels, and Done returns to the Result', async ({
  app,
  form,
  page,
}) => {
  const scan = createScan({ isCalibrated: false, method: 'ambient', lightState: 'warm' });
  await app.launch({
    path: '/result/scan-1',
    records: { scan: [scan] },
    values: { 'order-contact': CONTACT },
  });

  await app.tapButton('Order sample');
  for (const text of [
    'Ships within the US',
    /^Rough match$/,
    /^Ambient estimate$/,
    '$5.95',
    '$2.95',
  ]) {
    await expect(app.getText(text)).toBeVisible();
  }
  await form.tapPay();
  await app.tapButton('Done');

  await expect(page).toHaveURL('/result/scan-1');
});

test('Pay on an invalid form marks each field, focuses the first and orders nothing', async ({
  app,
  form,
  page,
}) => {
  await app.launch({ path: FORM_PATH });
  await form.fillContact({ line1: ' ', region: 'Ontario', postal: '021', email: 'ada@' });

  await form.tapPay();

  await expect(page.getByRole('alert')).toHaveText([
    'Enter your street address.',
    'Enter a US state, like CA.',
    'Enter a 5- or 9-digit ZIP code.',
    'Enter an e-mail address like name@example.com.',
  ]);
  await expect(form.getField('line1')).toBeFocused();
  expect(await app.readRows('order')).toEqual([]);
});

test('the return key moves through the fields, and the mask adds the ZIP+4 hyphen', async ({
  app,
  form,
  page,
}) => {
  await app.launch({ path: FORM_PATH });
  await form.getField('name').click();

  for (const [name, text] of Object.entries({ ...CONTACT, postal: '021341234' })) {
    await expect(form.getField(name)).toBeFocused();
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  }

  expect(await form.readContact()).toEqual({ ...CONTACT, postal: '02134-1234' });
  expect(await app.readRows('order')).toEqual([]);
});

test('half-typed text survives leaving the form and a relaunch', async ({ app, form, page }) => {
  await app.launch({ path: `/color/${COLOR_ID}` });
  await app.tapButton('Order sample');
  await form.fillContact({ postal: '021', email: '' });

  await app.tapButton('Back');
  await expect(page).toHaveURL(`/color/${COLOR_ID}`);
  await page.reload();
  await app.tapButton('Order sample');

  expect(await form.readContact()).toEqual({ ...CONTACT, postal: '021', email: '' });
});

test('the next order is one tap on Pay', async ({ app, form, page, listServerOrders }) => {
  await app.launch({ path: FORM_PATH });
  await form.fillContact({ region: 'Massachusetts' });
  await form.tapPay();
  await expect(app.getText('Order confirmed')).toBeVisible();

  await page.goto('/order-sample?colorId=behr-mq1-15');
  await expect(app.getText('Allston, MA 02134')).toBeVisible();
  await form.tapPay();

  await expect(app.getText('Order confirmed')).toBeVisible();
  expect(await listServerOrders()).toMatchObject([CONTACT, { ...CONTACT, colorId: 'behr-mq1-15' }]);
});

test('the same color asks first, but a retry of its failed payment does not', async ({
  app,
  form,
  listServerOrders,
}) => {
  await app.launch({ path: `/color/${COLOR_ID}`, values: { 'order-contact': CONTACT } });
  await app.tapButton('Order sample');
  await form.tapPay();
  await app.tapButton('Done');
  await app.tapButton('Order sample');

  await form.tapPay();
  await app.tapButton('Cancel');
  await app.tapButton('Edit address');
  await form.getField('email').fill('declined@example.com');
  await form.tapPay();
  await app.tapButton('Order another');
  await expect(app.getText('Your card was declined')).toBeVisible();
  await form.getField('email').fill(CONTACT.email);
  await form.tapPay();

  await expect(app.getText('Order confirmed')).toBeVisible();
  expect(await listServerOrders()).toMatchObject([
    { state: 'paid' },
    { state: 'expired' },
    { state: 'paid' },
  ]);
});

test('a changed price is shown and needs a new tap', async ({ app, listServerOrders }) => {
  const oldOrder = createOrder({ status: 'shipped', amountCents: 790 });
  await app.launch({
    path: FORM_PATH,
    records: { order: [oldOrder] },
    values: { 'order-contact': CONTACT },
  });

  await app.tapButton('Pay $7.90');
  await expect(app.getText('The price has changed')).toBeVisible();
  expect(await listServerOrders()).toEqual([]);
  await app.tapButton('Pay $8.90');

  await expect(app.getText('Order confirmed')).toBeVisible();
});

test('a remembered address that the server refuses opens with the message at its field', async ({
  app,
  form,
  page,
}) => {
  const json = {
    code: 'invalid_request',
    message: '',
    fieldErrors: { 'contact.postal': 'Check this ZIP code' },
  };
  await page.route(ORDERS_URL_PATTERN, (route) => route.fulfill({ status: 400, json }));
  await app.launch({
    path: FORM_PATH,
    records: { order: [createOrder()] },
    values: { 'order-contact': CONTACT },
  });

  await form.tapPay();

  await expect(app.getText('Check this ZIP code')).toBeVisible();
  expect(await form.readContact()).toEqual(CONTACT);
});

test('the list shows a shipment on return to the foreground', async ({
  app,
  form,
  page,
  orderServer,
}) => {
  await app.launch({ path: FORM_PATH, values: { 'order-contact': CONTACT } });
  await form.tapPay();
  await app.tapButton('Done');
  await app.openTab('Settings');
  await app.tapButton(/^Sample orders/);
  await expect(app.getButton(/^Naval.*Paid$/)).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);

  await app.setAppState('background');
  await orderServer.database.updateTable('sampleOrders').set({ state: 'shipped' }).execute();
  await app.setAppState('active');

  await app.tapButton(/^Naval.*Shipped$/);
  await expect(app.getText('It’s on its way')).toBeVisible();
});

for (const [path, subject] of [
  ['/order-sample', 'paint'],
  ['/orders/0123456789abcdef0123456789abcdef', 'order'],
]) {
  test(`${path} says that the ${subject} is missing`, async ({ app }) => {
    await app.launch({ path });

    await expect(app.getText(`We can’t find this ${subject}`)).toBeVisible();
  });
}

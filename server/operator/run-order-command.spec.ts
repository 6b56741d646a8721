import { submitCard } from '@/dev/fakeStripeApi';
import { runOrderCommand } from '@/server/operator/run-order-command';
import { getOrder, postOrder } from '@/test/server/order-requests';
import { setUpTestContext } from '@/test/server/set-up-test-context';
import { spawnEntry } from '@/test/server/spawn-entry';

const context = setUpTestContext();
let url;
let orderId;

function updateRow(changes) {
  return context.database.updateTable('sampleOrders').set(changes).execute();
}

function runCommand(...commandArguments) {
  return runOrderCommand(context.database, commandArguments);
}

beforeEach(async () => {
  url = await context.startServer();
  orderId = (await postOrder(url)).body.id;
  submitCard(context.stripe.sessions[0], 'paid');
  await getOrder(url, orderId);
  await updateRow({ orderNumber: 'SL-01ABCDEF', createdAt: new Date('2027-01-05T10:30:00Z') });
});

describe('list', () => {
  it('prints the paint and address of a paid order', async () => {
    const actual = await spawnEntry(context, ['server/orders-cli.ts', 'list'], { TZ: 'Asia/Tokyo' })
      .exit;

    expect(actual.exitCode).toBe(0);
    expect(actual.output.split('\n')).toEqual([
      'SL-01ABCDEF  2027-01-05T10:30:00.000Z',
      '  Paint:    Sherwin-Williams Agreeable Gray SW 7029',
      '  Ship to:  Ada Park',
      '            12 Elm St',
      '            Allston, MA 02134-1234',
      '  E-mail:   ada@example.com',
      '',
      'Orders to ship: 1',
      '',
    ]);
  });

  it.each(['pending', 'open', 'declined', 'expired', 'amount_mismatch', 'shipped'])(
    'omits an order in the state %s',
    async (state) => {
      await updateRow({ state });

      const actual = await runCommand('list');

      expect(actual.output).toBe('Orders to ship: 0');
    },
  );

  it('escapes control characters and direction overrides, and keeps other text', async () => {
    await updateRow({ name: 'Zoë 👩‍🎨\u001B[2J\nSL-\u202E' });

    const actual = await runCommand('list');

    expect(actual.output).toContain('Zoë 👩‍🎨\\u001b[2J\\u000aSL-\\u202e\n');
  });
});

describe('ship', () => {
  it.each(['SL-01ABCDEF', 'sl-01abcdef', ' #SL–01AB CDEF ', '01ABCDEF', 'SL-OlABCDEF'])(
    'marks the order typed as %j shipped',
    async (orderNumber) => {
      const actual = await runCommand('ship', orderNumber);

      expect(actual).toEqual({ exitCode: 0, output: 'Order SL-01ABCDEF is marked as shipped' });
      expect((await getOrder(url, orderId)).body.status).toBe('shipped');
    },
  );

  it('succeeds for only one of two concurrent operators', async () => {
    const results = await Promise.all([
      runCommand('ship', 'SL-01ABCDEF'),
      runCommand('ship', 'SL-01ABCDEF'),
    ]);

    expect(results.map(({ output }) => output).sort()).toEqual([
      'Order SL-01ABCDEF has already shipped',
      'Order SL-01ABCDEF is marked as shipped',
    ]);
  });

  it('refuses an unpaid order', async () => {
    await updateRow({ state: 'declined' });

    const actual = await runCommand('ship', 'SL-01ABCDEF');

    expect(actual).toEqual({
      exitCode: 1,
      output: 'Order SL-01ABCDEF is not paid (state: declined)',
    });
  });

  it('refuses an unknown order number', async () => {
    const actual = await runCommand('ship', 'SL-99999999');

    expect(actual).toEqual({ exitCode: 1, output: 'Order SL-99999999 does not exist' });
  });

  it('prints the usage without an order number', async () => {
    const actual = await runCommand('ship');

    expect(actual).toEqual({ exitCode: 2, output: expect.stringContaining('ship <order number>') });
  });
});

import { submitCard } from '@/dev/fakeStripeApi';
import { postOrder } from '@/test/server/order-requests';
import { setUpTestContext } from '@/test/server/set-up-test-context';
import { startDatabaseProxy } from '@/test/server/start-database-proxy';
import { waitUntil } from '@/test/server/wait-until';

const context = setUpTestContext();

function waitForPayment() {
  return waitUntil(() => context.logText.includes('"state":"paid"'));
}

describe('reconciliation', () => {
  it('finds a payment that no webhook or status read reported', async () => {
    await postOrder(await context.startServer({ reconciliationIntervalMs: 20 }));

    submitCard(context.stripe.sessions[0], 'paid');
    await waitForPayment();

    expect(await context.listStates()).toEqual(['paid']);
  });

  it('continues past an order that Stripe cannot find', async () => {
    const url = await context.startServer({ reconciliationIntervalMs: 20 });
    await postOrder(url);
    await context.database
      .updateTable('sampleOrders')
      .set({ id: '0'.repeat(32), checkoutId: 'cs_missing' })
      .execute();
    await postOrder(url);

    submitCard(context.stripe.sessions[1], 'paid');
    await waitForPayment();

    expect(await context.listStates()).toEqual(['open', 'paid']);
  });

  it('resumes after a database outage', async () => {
    const proxy = await startDatabaseProxy(context);
    await postOrder(
      await context.startServer({ databaseUrl: proxy.databaseUrl, reconciliationIntervalMs: 20 }),
    );
    proxy.refuseConnections();
    await waitUntil(() => context.logText.includes('Reconciliation failed'));
    submitCard(context.stripe.sessions[0], 'paid');

    proxy.acceptConnections();
    await waitForPayment();

    expect(await context.listStates()).toEqual(['paid']);
  });
});

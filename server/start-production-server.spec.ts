import { build } from 'esbuild';
import { submitCard } from '@/dev/fakeStripeApi';
import { CONTACT, postOrder, postWebhook } from '@/test/server/order-requests';
import { setUpTestContext } from '@/test/server/set-up-test-context';
import { spawnEntry, spawnProductionServer } from '@/test/server/spawn-entry';
import { waitUntil } from '@/test/server/wait-until';

const context = setUpTestContext();

describe('two server processes', () => {
  it('create one order and one payment for 100 concurrent requests with one key', async () => {
    const servers = await Promise.all([
      spawnProductionServer(context),
      spawnProductionServer(context),
    ]);
    // Longer than the SDK's own retry, so the second process has to wait for the first.
    context.stripe.behavior.createDelayMs = 1500;

    const responses = await Promise.all(
      Array.from({ length: 100 }, (_, index) => postOrder(servers[index % 2].url, { key: 'a' })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(99).fill(200), 201]);
    expect(responses.map(({ body }) => body)).toEqual(Array(100).fill(responses[0].body));
    expect(await context.listStates()).toEqual(['open']);
    expect(context.stripe.sessions).toMatchObject([{ url: responses[0].body.checkoutUrl }]);
  });
});

describe('a killed server', () => {
  it('returns the same Stripe session to a retry if it had not stored the session id', async () => {
    const server = await spawnProductionServer(context);
    context.stripe.behavior.createDelayMs = 2000;
    const interruptedRequest = Promise.allSettled([postOrder(server.url, { key: 'a' })]);
    await waitUntil(() => context.stripe.sessions[0]);
    await server.sendSignal('SIGKILL');
    await interruptedRequest;
    const statesAfterKill = await context.listStates();

    const actual = await postOrder((await spawnProductionServer(context)).url, { key: 'a' });

    expect(statesAfterKill).toEqual(['pending']);
    expect(context.stripe.sessions).toMatchObject([
      { client_reference_id: actual.body.id, url: actual.body.checkoutUrl },
    ]);
  });

  it('records a payment made while it was down once, despite a redelivered webhook', async () => {
    const server = await spawnProductionServer(context);
    await postOrder(server.url);
    await server.sendSignal('SIGKILL');
    submitCard(context.stripe.sessions[0], 'paid');

    const restartedServer = await spawnProductionServer(context);
    await waitUntil(async () => (await context.listStates()).includes('paid'));
    await postWebhook(
      restartedServer.url,
      'checkout.session.completed',
      context.stripe.sessions[0],
    );

    const { output } = await restartedServer.sendSignal('SIGTERM');
    expect(output.match(/"state":"paid"/g)).toHaveLength(1);
  });
});

describe('SIGTERM', () => {
  it('finishes the request in progress, then exits with 0', async () => {
    const server = await spawnProductionServer(context);
    context.stripe.behavior.createDelayMs = 1000;
    const response = postOrder(server.url);
    await waitUntil(() => context.stripe.sessions[0]);

    const { exitCode } = await server.sendSignal('SIGTERM');

    expect((await response).status).toBe(201);
    expect(exitCode).toBe(0);
  });
});

describe('the production entry', () => {
  it('treats declined@example.com as an ordinary address', async () => {
    const server = await spawnProductionServer(context);

    const actual = await postOrder(server.url, {
      contact: { ...CONTACT, email: 'declined@example.com' },
    });

    expect(actual.body).toMatchObject({
      status: 'paying',
      checkoutUrl: context.stripe.sessions[0].url,
    });
  });

  it.each([
    ['missing', {}],
    ['blank or publishable', { STRIPE_SECRET_KEY: 'pk_test_key', STRIPE_WEBHOOK_SECRET: ' ' }],
  ])('refuses to start with %s Stripe keys', async (_title, keys) => {
    const environment = { PUBLIC_URL: 'https://orders.test', TRUSTED_PROXIES: 'none', ...keys };

    const actual = await spawnEntry(context, ['server/main.ts'], environment).exit;

    expect(actual).toEqual({
      exitCode: 1,
      output:
        'Invalid environment: STRIPE_SECRET_KEY must be a key that starts with sk_ or rk_; ' +
        'STRIPE_WEBHOOK_SECRET must be a secret that starts with whsec_\n',
    });
  });

  it.each(['', 'localhost'])('refuses to start with TRUSTED_PROXIES %j', async (value) => {
    const actual = await spawnEntry(context, ['server/main.ts'], { TRUSTED_PROXIES: value }).exit;

    expect(actual).toEqual({ exitCode: 1, output: expect.stringContaining('TRUSTED_PROXIES') });
  });

  it('imports no stand-in', async () => {
    const { metafile } = await build({
      entryPoints: ['server/main.ts'],
      bundle: true,
      platform: 'node',
      packages: 'external',
      metafile: true,
      write: false,
    });

    const directories = new Set(Object.keys(metafile.inputs).map((path) => path.split('/')[0]));
    expect(directories).toEqual(new Set(['assets', 'constants', 'server', 'utils']));
  });
});

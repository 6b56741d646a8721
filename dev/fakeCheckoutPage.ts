import type { FastifyInstance } from 'fastify';
import { FAKE_CHECKOUT_PATH, type FakePaymentProcessor } from '@/dev/fakePaymentProcessor';
import { RETURN_PATH } from '@/server/http/register-return-route';
import { sendPage } from '@/server/http/send-page';
import type { Checkout } from '@/server/payments/payment.types';
import type { OrderResponse } from '@/types/order-api.types';

function renderCheckout({ state, url }: Checkout): string {
  if (url === null) return `<h1>Test checkout</h1><p>This checkout is ${state}.</p>`;
  const message = state === 'declined' ? 'Your card was declined.' : 'No card is charged here.';
  return `<h1>Test checkout</h1>
    <p role="status">${message}</p>
    <form method="post" enctype="text/plain">
      <button class="button" formaction="${url}/paid">Pay</button>
      <button class="button" formaction="${url}/declined">Decline</button>
    </form>`;
}

/** Serves the fake processor's hosted payment page. */
export function registerFakeCheckoutPage(
  server: FastifyInstance,
  paymentProcessor: FakePaymentProcessor,
): void {
  // A phone and a browser reach this server under different hosts, so each gets its own origin.
  server.addHook<Partial<OrderResponse>>('preSerialization', async (request, _reply, payload) =>
    payload.checkoutUrl
      ? { ...payload, checkoutUrl: `http://${request.host}${payload.checkoutUrl}` }
      : payload,
  );

  server.get<{ Params: { id: string } }>(`${FAKE_CHECKOUT_PATH}/:id`, async (request, reply) =>
    sendPage(reply, renderCheckout(await paymentProcessor.getCheckout(request.params.id))),
  );

  for (const outcome of ['paid', 'declined'] as const) {
    server.post<{ Params: { id: string } }>(
      `${FAKE_CHECKOUT_PATH}/:id/${outcome}`,
      (request, reply) => {
        const { id, url } = paymentProcessor.submitCard(request.params.id, outcome);
        return reply.redirect(url ?? `${RETURN_PATH}?orderId=${encodeURIComponent(id)}`, 303);
      },
    );
  }
}

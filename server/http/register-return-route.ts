import type { FastifyInstance } from 'fastify';
import { ORDER_DEEP_LINK_PREFIX } from '@/constants/sample-order';
import { sendPage } from '@/server/http/send-page';
import { orderIdSchema } from '@/utils/orders/order-api-schemas';

export const RETURN_PATH = '/payment-return';

/** Anyone can open this page without paying, so it neither reads nor changes an order. */
export function registerReturnRoute(server: FastifyInstance): void {
  server.get<{ Querystring: { orderId?: unknown } }>(RETURN_PATH, (request, reply) => {
    // Only hexadecimal digits reach the page. Without an id, the link opens the list of orders.
    const orderId = orderIdSchema.safeParse(request.query.orderId).data ?? '';
    const deepLink = ORDER_DEEP_LINK_PREFIX + orderId;
    return sendPage(
      reply,
      `<h1>Back to your order</h1>
       <p>Open the app to see the status of your sample. You can close this page.</p>
       <a class="button" href="${deepLink}">Open Swatchlight</a>`,
      `<meta http-equiv="refresh" content="0; url=${deepLink}">`,
    );
  });
}

import Stripe from 'stripe';
import { CONTACT as BASE_CONTACT } from '@/test/create-order';

export const WEBHOOK_SECRET = 'whsec_test';

export const CONTACT = { ...BASE_CONTACT, postal: '02134-1234' };

const ORDER_BODY = {
  colorId: 'sherwin-williams-sw-7029',
  contact: CONTACT,
  amountCents: 890,
};

export async function sendRequest(url, init = {}) {
  const response = await fetch(url, init);
  const isJson = response.headers.get('content-type')?.includes('json');
  const text = await response.text();
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? JSON.parse(text) : text,
  };
}

/** `changes` overrides fields of `ORDER_BODY`. */
export function postOrder(serverUrl, { key, headers, signal, ...changes } = {}) {
  return sendRequest(`${serverUrl}/sample-orders`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(key && { 'idempotency-key': key }),
      ...headers,
    },
    body: JSON.stringify({ ...ORDER_BODY, ...changes }),
    signal,
  });
}

export function getOrder(serverUrl, id, headers = {}) {
  return sendRequest(`${serverUrl}/sample-orders/${id}`, { headers });
}

export function postWebhook(serverUrl, type, object, signatureOptions = {}) {
  // Indented, so a server that re-serialized the body would fail verification.
  const payload = JSON.stringify(
    { id: 'evt_test', object: 'event', type, data: { object } },
    null,
    2,
  );
  const signature = Stripe.webhooks.generateTestHeaderString({
    payload,
    secret: WEBHOOK_SECRET,
    ...signatureOptions,
  });
  return sendRequest(`${serverUrl}/payment-webhook`, {
    method: 'POST',
    headers: { 'content-type': 'application/json; charset=utf-8', 'stripe-signature': signature },
    body: payload,
  });
}

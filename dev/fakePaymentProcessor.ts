import { setTimeout as sleep } from 'node:timers/promises';
import type { Checkout, CheckoutRequest, PaymentProcessor } from '@/server/payments/payment.types';

export interface FakePaymentProcessor extends PaymentProcessor {
  /** Submits a card on the checkout page. A closed checkout is returned unchanged. */
  submitCard(checkoutId: string, outcome: 'paid' | 'declined'): Checkout;
}

export const FAKE_CHECKOUT_PATH = '/dev/checkout';

/** Every other address pays at once. */
const INITIAL_STATES_BY_EMAIL: Readonly<Record<string, Checkout['state']>> = {
  'declined@example.com': 'declined',
  'checkout@example.com': 'open',
};

function buildCheckout({ orderId, email, amountCents, currency }: CheckoutRequest): Checkout {
  const state = INITIAL_STATES_BY_EMAIL[email.toLowerCase()] ?? 'paid';
  const url = state === 'open' ? `${FAKE_CHECKOUT_PATH}/${orderId}` : null;
  return { id: orderId, state, url, amountCents, currency };
}

/** Keeps checkouts in memory, so those of an earlier process count as expired. */
export function createFakePaymentProcessor(delayMs: number): FakePaymentProcessor {
  const checkoutsById = new Map<string, Checkout>();

  function getCheckout(id: string): Checkout {
    return (
      checkoutsById.get(id) ?? {
        id,
        state: 'expired',
        url: null,
        amountCents: null,
        currency: null,
      }
    );
  }

  function setState(id: string, state: Checkout['state']): Checkout {
    const checkout = getCheckout(id);
    if (checkout.state === 'paid' || checkout.state === 'expired') return checkout;
    checkoutsById.set(id, { ...checkout, state, url: state === 'declined' ? checkout.url : null });
    return getCheckout(id);
  }

  return {
    async createCheckout(request) {
      await sleep(delayMs);
      const checkout = checkoutsById.get(request.orderId) ?? buildCheckout(request);
      checkoutsById.set(checkout.id, checkout);
      return { status: 'created', checkout };
    },
    getCheckout: async (checkoutId) => getCheckout(checkoutId),
    expireCheckout: async (checkoutId) => setState(checkoutId, 'expired'),
    parseWebhook: () => ({ type: 'invalid_signature' }),
    submitCard: setState,
  };
}

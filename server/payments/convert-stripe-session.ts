import type Stripe from 'stripe';
import type { Checkout } from '@/server/payments/payment.types';

function getCheckoutState(session: Stripe.Checkout.Session): Checkout['state'] {
  if (session.payment_status === 'paid') return 'paid';
  if (session.status === 'expired') return 'expired';
  const hasPaymentError =
    typeof session.payment_intent === 'object' &&
    Boolean(session.payment_intent?.last_payment_error);
  return session.status === 'open' && hasPaymentError ? 'declined' : 'open';
}

/** A decline is visible only if `session` was retrieved with `payment_intent` expanded. */
export function convertSessionToCheckout(session: Stripe.Checkout.Session): Checkout {
  return {
    id: session.id,
    state: getCheckoutState(session),
    url: session.status === 'open' ? session.url : null,
    amountCents: session.amount_total,
    currency: session.currency,
  };
}

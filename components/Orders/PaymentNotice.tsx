import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Notice, type NoticeProps } from '@/components/Feedback/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { PaymentProblem } from '@/utils/orders/get-payment-problem';

const NOTICES: Record<PaymentProblem, NoticeProps> = {
  unreachable: {
    tone: 'danger',
    icon: 'cloud-offline',
    title: 'No connection – try again',
    message: 'You won’t be charged twice.',
  },
  unavailable: {
    tone: 'danger',
    icon: 'time',
    title: 'We can’t take orders right now',
    message: 'Try again in a minute. You won’t be charged twice.',
  },
  'unknown-color': {
    tone: 'danger',
    icon: 'alert-circle',
    title: 'This sample isn’t available',
    message: 'You weren’t charged. Go back and pick a close match.',
  },
  'invalid-contact': {
    tone: 'danger',
    icon: 'alert-circle',
    title: 'Check your details',
    message: 'Fix the marked fields, then tap Pay.',
  },
  'price-changed': {
    tone: 'warning',
    icon: 'pricetag',
    title: 'The price has changed',
    message: 'Tap Pay to accept the new total.',
  },
  declined: {
    tone: 'danger',
    icon: 'card',
    title: 'Your card was declined',
    message: 'You weren’t charged. Try another card.',
  },
  closed: {
    tone: 'warning',
    icon: 'card',
    title: 'Your last payment failed',
    message: 'You weren’t charged. Tap Pay to try again.',
  },
  'awaiting-card': {
    tone: 'accent',
    icon: 'card',
    title: 'Payment not finished',
    message: 'Tap Pay to return to the payment page.',
  },
  processing: {
    tone: 'accent',
    icon: 'time',
    title: 'Payment not confirmed yet',
    message: 'Tap Pay to check again. You won’t be charged twice.',
  },
  draft: {
    tone: 'accent',
    icon: 'time',
    title: 'Your last try didn’t finish',
    message: 'Tap Pay to try again. You won’t be charged twice.',
  },
};

/** It hides while the keyboard is open, when a small phone needs the height for the field. */
export function PaymentNotice({ problem }: { readonly problem: PaymentProblem }): ReactNode {
  const notice = NOTICES[problem];
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  useAnnouncement(`${notice.title}. ${notice.message}`);
  return isKeyboardVisible ? null : <Notice {...notice} />;
}

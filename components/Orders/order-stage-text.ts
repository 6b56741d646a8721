import type { BadgeProps } from '@/components/Chip/Badge';
import type { OrderStage } from '@/types/order.types';

interface OrderStageText {
  readonly badge: Required<BadgeProps>;
  readonly title: string;
  readonly message: string;
  /** The button that returns an unpaid order to the form. */
  readonly resumeLabel?: string;
}

const FAILED_BADGE = { label: 'Payment failed', icon: 'alert-circle', tone: 'danger' } as const;

export const ORDER_STAGE_TEXT: Record<OrderStage, OrderStageText> = {
  draft: {
    badge: { label: 'Not finished', icon: 'cloud-offline', tone: 'neutral' },
    title: 'Order not finished',
    message: 'We couldn’t confirm this order. Trying again won’t charge you twice.',
    resumeLabel: 'Finish order',
  },
  'awaiting-card': {
    badge: { label: 'Payment due', icon: 'card', tone: 'warning' },
    title: 'Almost there',
    message: 'Your payment isn’t finished. Complete it and we’ll get your sample ready.',
    resumeLabel: 'Finish order',
  },
  processing: {
    badge: { label: 'Not confirmed', icon: 'time', tone: 'warning' },
    title: 'Not confirmed yet',
    message: 'We don’t have a payment for this order yet. Trying again won’t charge you twice.',
    resumeLabel: 'Finish order',
  },
  declined: {
    badge: FAILED_BADGE,
    title: 'Card declined',
    message: 'You weren’t charged. Try another card to finish your order.',
    resumeLabel: 'Try again',
  },
  closed: {
    badge: FAILED_BADGE,
    title: 'Order not paid',
    message: 'The card was declined or the payment page expired. You weren’t charged.',
    resumeLabel: 'Try again',
  },
  paid: {
    badge: { label: 'Paid', icon: 'checkmark-circle', tone: 'success' },
    title: 'Order confirmed',
    message: 'We’re getting your sample ready. Follow it in Settings, under Sample orders.',
  },
  shipped: {
    badge: { label: 'Shipped', icon: 'cube', tone: 'accent' },
    title: 'It’s on its way',
    message: 'Stick it on your wall, and check it by day and by lamplight.',
  },
};

import { OFFLINE_ALLOWANCE_DAYS } from '@/constants/billing';

export const TERMS_TEXT = {
  title: 'Terms',
  headline: 'The terms, in plain words',
  summary: 'These apply alongside the terms of the app store where you got Swatchlight.',
  sections: [
    {
      icon: 'repeat-outline',
      title: 'Monthly and yearly plans',
      paragraphs: [
        'Your store account is charged the price shown when you confirm, or when your free trial ends. The plan then renews automatically each month or year.',
        'To avoid the next charge, cancel at least 24 hours before the trial or period ends. Go to Settings, then Manage subscription. Deleting the app doesn’t cancel it.',
      ],
    },
    {
      icon: 'infinite-outline',
      title: 'Lifetime',
      paragraphs: [
        'Lifetime is one payment, and nothing renews. It doesn’t cancel a subscription that you already have, so cancel that yourself.',
      ],
    },
    {
      icon: 'storefront-outline',
      title: 'Trials, refunds and new phones',
      paragraphs: [
        'The store decides who gets a free trial, and it handles refunds. A refund ends Plus.',
        'Restore brings Plus to another phone on the same store account. A purchase doesn’t move from one app store to another.',
      ],
    },
    {
      icon: 'cloud-offline-outline',
      title: 'Offline, and after Plus ends',
      paragraphs: [
        `Plus works for ${OFFLINE_ALLOWANCE_DAYS} days without a connection, then pauses until you’re back online.`,
        'If Plus ends, you can still open and back up everything you’ve saved.',
      ],
    },
    {
      icon: 'color-palette-outline',
      title: 'Matches are estimates',
      paragraphs: [
        'Paint colors come from screen values, and cameras and lighting vary. Previews and paint amounts are estimates too. Check a physical swatch on your wall before you buy paint.',
      ],
    },
    {
      icon: 'cube-outline',
      title: 'Samples',
      paragraphs: [
        'Samples are paid for separately from Plus and ship within the United States. You see the total before you pay.',
      ],
    },
  ],
} as const;

export const PRIVACY_TEXT = {
  title: 'Privacy',
  headline: 'Your home stays on your phone',
  summary: 'Swatchlight has no accounts, no ads, no analytics and no third-party tracking.',
  sections: [
    {
      icon: 'phone-portrait-outline',
      title: 'What stays on this phone',
      paragraphs: [
        'Colors are measured right here. We never upload camera frames, room scans or the photos you pick.',
        'Scans, palettes, projects, rooms and reminders are stored only on this phone. We never upload them.',
      ],
    },
    {
      icon: 'archive-outline',
      title: 'If you lose your phone',
      paragraphs: [
        'We have no copy of your work. Losing the phone or deleting the app loses your palettes, unless you’ve saved a backup file from Settings.',
        'Your phone’s own backups leave your work out, with one exception: on iPhone they include the client logos you add.',
      ],
    },
    {
      icon: 'cube-outline',
      title: 'When you order a sample',
      paragraphs: [
        'The paint you chose, your name, shipping address and e-mail address go to our server, where we keep them with the order so that we can ship it. This phone remembers them for next time, and checks the order’s status with our server until it ships.',
        'You pay on Stripe’s page, under Stripe’s privacy policy. We give Stripe your e-mail address, the item and the amount. We never see your card number.',
      ],
    },
    {
      icon: 'refresh-outline',
      title: 'When colors update',
      paragraphs: [
        'The app contacts our server for the latest paint catalog and Colors of the Year. Like any internet request, that shows your IP address. It carries none of your work.',
      ],
    },
    {
      icon: 'card-outline',
      title: 'When you buy Plus',
      paragraphs: [
        'Your phone’s app store takes the payment. The app asks the store only for its prices and your plan, and sends none of that to us.',
      ],
    },
    {
      icon: 'share-outline',
      title: 'When you share or set a reminder',
      paragraphs: [
        'Match cards, PDFs and backup files go only where you send them. PDFs and backup files include your clients’ names and logos, and aren’t encrypted.',
        'A reminder adds an event to your calendar, which may sync with your calendar account. Notifications are scheduled on this phone.',
      ],
    },
  ],
} as const;

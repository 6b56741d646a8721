import { createTrial, START_MS } from '@/test/store-billing-factories';
import { createTrialReminder } from '@/utils/billing/create-trial-reminder';

it.each([
  ['day 5 of a 7-day trial', '2027-01-14T12:00:00.000Z', '2027-01-12T12:00:00.000Z'],
  ['day 1 of a 3-day trial', '2027-01-10T12:00:00.000Z', '2027-01-08T12:00:00.000Z'],
])('is due on %s', (_, trialEndsAt, expected) => {
  const reminder = createTrialReminder(createTrial({ trialEndsAt }), new Date(START_MS));

  expect(reminder?.date.toISOString()).toBe(expected);
});

it.each([
  ['no subscription', undefined],
  ['a paid period', createTrial({ trialEndsAt: undefined })],
  ['a cancelled trial', createTrial({ willRenew: false })],
  ['a trial past its reminder', createTrial({ trialEndsAt: '2027-01-08T12:00:00.000Z' })],
])('is null for %s', (_, subscription) => {
  expect(createTrialReminder(subscription, new Date(START_MS))).toBeNull();
});

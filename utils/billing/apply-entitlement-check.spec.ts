import { createClockReading, createTrial, DAY_MS } from '@/test/store-billing-factories';
import type { ClockReading } from '@/types/billing.types';
import { applyEntitlementCheck } from '@/utils/billing/apply-entitlement-check';
import { getPlusAccess } from '@/utils/billing/get-plus-access';

const LIFETIME_CHECK = { status: 'active', entitlement: { plan: 'lifetime' } } as const;
const LIFETIME_RECORD = applyEntitlementCheck(null, LIFETIME_CHECK, createClockReading(0));
const MINUTE_IN_DAYS = 1 / 1440;

function applyFailedChecks(...readings: ClockReading[]) {
  return readings.reduce(
    (record, reading) => applyEntitlementCheck(record, { status: 'unknown' }, reading),
    LIFETIME_RECORD,
  );
}

describe('the offline allowance', () => {
  it('keeps Plus one minute before the 7-day limit', () => {
    const record = applyFailedChecks(createClockReading(7 - MINUTE_IN_DAYS));

    expect(getPlusAccess(record, true)).toBe('unlocked');
  });

  it('locks Plus at the 7-day limit', () => {
    const record = applyFailedChecks(createClockReading(7));

    expect(getPlusAccess(record, true)).toBe('locked');
  });

  it('is not renewed by failed checks', () => {
    const record = applyFailedChecks(createClockReading(3), createClockReading(6));

    expect(record.allowanceMs).toBe(DAY_MS);
  });

  it('is renewed by a successful check, also after it ran out', () => {
    const expiredRecord = applyFailedChecks(createClockReading(9));

    const record = applyEntitlementCheck(expiredRecord, LIFETIME_CHECK, createClockReading(10));

    expect(record.allowanceMs).toBe(7 * DAY_MS);
  });

  it('counts the time that the phone was switched off', () => {
    const record = applyFailedChecks(createClockReading(5, 0.5));

    expect(record.allowanceMs).toBe(2 * DAY_MS);
  });

  it('loses only the real elapsed time when the clock is set back', () => {
    const record = applyFailedChecks(createClockReading(-30, 3));

    expect(record.allowanceMs).toBe(5 * DAY_MS);
  });

  it('ends after 7 real days although the clock is reset to the same date each day', () => {
    const readings = [2, 3, 4, 5, 6, 7, 8].map((uptimeDays) => createClockReading(0, uptimeDays));

    expect(applyFailedChecks(...readings).allowanceMs).toBe(0);
  });

  it('stays ended when the clock is set back afterward', () => {
    const record = applyFailedChecks(createClockReading(8), createClockReading(1, 9));

    expect(record.allowanceMs).toBe(0);
  });

  it('ends when the clock is set back across a reboot', () => {
    const record = applyFailedChecks(createClockReading(-1, 0.5));

    expect(record.allowanceMs).toBe(0);
  });

  it('survives a one-minute time correction across a reboot', () => {
    const record = applyFailedChecks(createClockReading(0.5 - MINUTE_IN_DAYS, 0.5));

    expect(record.allowanceMs).toBe(6.5 * DAY_MS);
  });
});

it('locks Plus at once after a refund', () => {
  const record = applyEntitlementCheck(
    LIFETIME_RECORD,
    { status: 'inactive' },
    createClockReading(1),
  );

  expect(getPlusAccess(record, true)).toBe('locked');
});

it('grants nothing when the first check of an install fails', () => {
  const record = applyEntitlementCheck(null, { status: 'unknown' }, createClockReading(0));

  expect(getPlusAccess(record, true)).toBe('locked');
});

describe('the estimated trial end', () => {
  const playSubscription = createTrial({ periodEndsAt: undefined, trialEndsAt: undefined });
  const offerRecord = { ...LIFETIME_RECORD, entitlement: null, offeredTrialDays: 7 };

  function applySubscriptions(...subscriptions: (typeof playSubscription)[]) {
    return subscriptions.reduce<typeof LIFETIME_RECORD>(
      (record, subscription) =>
        applyEntitlementCheck(
          record,
          { status: 'active', entitlement: { plan: 'yearly', subscription } },
          createClockReading(0),
        ),
      offerRecord,
    ).entitlement?.subscription;
  }

  it('is the purchase time plus the offered trial, on later checks too', () => {
    const actual = applySubscriptions(playSubscription, playSubscription);

    expect(actual?.trialEndsAt).toBe('2027-01-14T12:00:00.000Z');
  });

  it('does not carry over to a later subscription', () => {
    const laterSubscription = { ...playSubscription, purchasedAt: '2027-06-01T12:00:00.000Z' };

    expect(applySubscriptions(playSubscription, laterSubscription)).toEqual(laterSubscription);
  });

  it('is not applied where the store reports the period itself', () => {
    const paidSubscription = createTrial({ trialEndsAt: undefined });

    expect(applySubscriptions(paidSubscription)).toEqual(paidSubscription);
  });
});

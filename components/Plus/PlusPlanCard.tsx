import type { ReactNode } from 'react';
import { Card } from '@/components/Card/Card';
import type { BadgeProps } from '@/components/Chip/Badge';
import { Notice } from '@/components/Feedback/Notice';
import { PlanHeading } from '@/components/Plus/PlanHeading';
import { PLAN_LABELS } from '@/constants/billing';
import { useStoredValue } from '@/hooks/useStoredValue';
import { entitlementStore } from '@/store/entitlement-store';
import { describePlanStatus, type PlanStatus } from '@/utils/billing/describe-plan-status';

const BADGES: Readonly<Record<PlanStatus['state'], BadgeProps>> = {
  active: { label: 'Active', icon: 'checkmark-circle', tone: 'success' },
  trial: { label: 'Free trial', icon: 'time' },
  ending: { label: 'Canceled', icon: 'calendar', tone: 'neutral' },
  paused: { label: 'Paused', icon: 'cloud-offline', tone: 'warning' },
};

/** The user's Plus plan and what happens to it next. It renders nothing for a free user. */
export function PlusPlanCard(): ReactNode {
  const record = useStoredValue(entitlementStore);
  if (!record?.entitlement) return null;

  const { plan, subscription } = record.entitlement;
  const { state, detail } = describePlanStatus(record.entitlement, record);
  return (
    <Card isPadded>
      <PlanHeading title={`Plus ${PLAN_LABELS[plan].name}`} badge={BADGES[state]} detail={detail} />
      {plan === 'lifetime' && subscription?.willRenew && (
        <Notice
          tone="warning"
          icon="alert-circle"
          title={`Your ${subscription.plan} plan still renews`}
          message="You no longer need it. Cancel it under Manage subscription."
        />
      )}
    </Card>
  );
}

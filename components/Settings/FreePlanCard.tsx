import type { ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import type { BadgeProps } from '@/components/Chip/Badge';
import { Notice } from '@/components/Feedback/Notice';
import { PlanHeading } from '@/components/Plus/PlanHeading';
import { openPaywall } from '@/hooks/plus/open-paywall';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useBillingSessionStore } from '@/store/billing-session-store';
import { scanQuotaStore } from '@/store/scan-quota-store';
import { formatCount } from '@/utils/text/format-count';

export function FreePlanCard(): ReactNode {
  const { freeScansLeft } = useStoredValue(scanQuotaStore);
  const hasPendingPurchase = useBillingSessionStore((session) => session.pendingPlan !== null);
  const badge: BadgeProps =
    freeScansLeft > 0
      ? { icon: 'scan', label: `${formatCount(freeScansLeft, 'free scan')} left` }
      : { icon: 'scan', label: 'No free scans left', tone: 'warning' };
  return (
    <Card isPadded>
      <PlanHeading
        title="Free plan"
        badge={badge}
        detail="Plus adds unlimited scans, wall previews and designer tools."
      />
      {hasPendingPurchase && (
        <Notice
          tone="warning"
          icon="time"
          message="Your purchase is waiting for approval. Plus starts once the store confirms it."
        />
      )}
      <Button label="See Plus plans" onPress={openPaywall} />
    </Card>
  );
}

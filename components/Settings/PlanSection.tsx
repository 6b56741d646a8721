import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Card } from '@/components/Card/Card';
import { LoadingState } from '@/components/Feedback/LoadingState';
import { Notice } from '@/components/Feedback/Notice';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { ManageSubscriptionRow } from '@/components/Plus/ManageSubscriptionRow';
import { PlusPlanCard } from '@/components/Plus/PlusPlanCard';
import { FreePlanCard } from '@/components/Settings/FreePlanCard';
import { COLORS } from '@/constants/design';
import { openPaywall } from '@/hooks/plus/open-paywall';
import { usePlusAccess } from '@/hooks/plus/usePlusAccess';
import { useRestorePurchases } from '@/hooks/plus/useRestorePurchases';
import { useTrialReminderPermission } from '@/hooks/settings/useTrialReminderPermission';
import { useStoredValue } from '@/hooks/useStoredValue';
import { entitlementStore } from '@/store/entitlement-store';

export function PlanSection(): ReactNode {
  const isChecking = usePlusAccess() === 'checking';
  const plan = useStoredValue(entitlementStore)?.entitlement?.plan;
  const { isRestoring, restorePurchases } = useRestorePurchases();
  const { isReminderBlocked, enableReminder } = useTrialReminderPermission();
  const planCard = plan ? <PlusPlanCard /> : <FreePlanCard />;
  return (
    <>
      {isChecking ? (
        <Card>
          <LoadingState message="Checking your plan…" />
        </Card>
      ) : (
        planCard
      )}
      {isReminderBlocked && (
        <Notice
          tone="warning"
          icon="notifications-off"
          message="Notifications are off, so we can’t remind you before your trial ends."
          action={{
            label: 'Turn on',
            accessibilityLabel: 'Turn on notifications',
            onPress: enableReminder,
          }}
        />
      )}
      <RowGroup>
        {/* Always shown: a subscription on hold after a failed payment is not an entitlement. */}
        <ManageSubscriptionRow />
        {plan && plan !== 'lifetime' && (
          <ListRow icon="infinite-outline" title="Switch to lifetime" onPress={openPaywall} />
        )}
        <ListRow
          icon="refresh-outline"
          title="Restore purchases"
          hasChevron={false}
          trailing={isRestoring && <ActivityIndicator aria-hidden color={COLORS.accent} />}
          onPress={restorePurchases}
        />
      </RowGroup>
    </>
  );
}

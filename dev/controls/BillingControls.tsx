import type { ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { ChoiceControl } from '@/dev/controls/ChoiceControl';
import { ControlSection } from '@/dev/controls/ControlSection';
import { completeFakePurchase, setFakePlan, useBillingState } from '@/dev/fakeBilling';

const { setState } = useBillingState;

function startTrial(): void {
  setState({ trialDays: 7 });
  completeFakePurchase('yearly');
}

export function BillingControls(): ReactNode {
  const { plan, connection, purchaseStatus, pendingPlan, trialDays, trialEndsAt, willRenew } =
    useBillingState();
  return (
    <ControlSection title="Store billing">
      <ChoiceControl
        label="Plan"
        options={{ None: 'none', Monthly: 'monthly', Yearly: 'yearly', Lifetime: 'lifetime' }}
        value={plan}
        onChange={setFakePlan}
      />
      <ChoiceControl
        label="Store connection"
        options={{ Online: 'online', Offline: 'offline', Stalled: 'stalled' }}
        value={connection}
        onChange={(value) => setState({ connection: value })}
      />
      <ChoiceControl
        label="Next purchase"
        options={{
          Succeeds: 'purchased',
          Pending: 'pending',
          Cancelled: 'cancelled',
          Fails: 'failed',
        }}
        value={purchaseStatus}
        onChange={(value) => setState({ purchaseStatus: value })}
      />
      <ChoiceControl
        label="Trial offer"
        options={{ 'Not eligible': 0, '3 days': 3, '7 days': 7, '14 days': 14 }}
        value={trialDays}
        onChange={(value) => setState({ trialDays: value })}
      />
      <ChoiceControl
        label="Auto-renewal"
        options={{ On: true, Off: false }}
        value={willRenew}
        onChange={(value) => setState({ willRenew: value })}
      />
      {pendingPlan && (
        <Button
          label="Approve pending purchase"
          onPress={() => completeFakePurchase(pendingPlan)}
        />
      )}
      {trialEndsAt ? (
        <Button label="Expire the trial" variant="secondary" onPress={() => setFakePlan('none')} />
      ) : (
        <Button label="Start a trial" variant="secondary" onPress={startTrial} />
      )}
    </ControlSection>
  );
}

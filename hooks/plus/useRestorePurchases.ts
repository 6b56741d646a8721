import { recordEntitlementCheck } from '@/hooks/plus/refresh-entitlement';
import { showToast } from '@/hooks/show-toast';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { Services } from '@/types/services.types';

const FAILURE_DIALOGS = {
  inactive: {
    title: 'Nothing to restore',
    message:
      'This store account has no active Plus purchase. If you bought Plus with another account, sign in to that one and try again.',
  },
  unknown: {
    title: 'We couldn’t reach the store',
    message: 'Check your connection, then try Restore again.',
  },
};

interface RestoreControls {
  readonly isRestoring: boolean;
  readonly restorePurchases: () => void;
}

async function runRestoreFlow(services: Services): Promise<void> {
  const result = await services.billing.restore();
  if (result.status === 'cancelled') return;
  await recordEntitlementCheck(services, result);
  if (result.status === 'active') return showToast('success', 'Plus is restored');
  void services.dialogs.askChoice({
    ...FAILURE_DIALOGS[result.status],
    choices: [],
    cancelLabel: 'OK',
  });
}

export function useRestorePurchases(): RestoreControls {
  const services = useServices();
  const { isRunning, runAction } = useAction();
  return {
    isRestoring: isRunning,
    restorePurchases: () => void runAction(() => runRestoreFlow(services)),
  };
}

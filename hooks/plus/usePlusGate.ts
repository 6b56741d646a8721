import { openPaywall } from '@/hooks/plus/open-paywall';
import { readPlusAccess } from '@/hooks/plus/read-plus-access';
import { refreshEntitlement } from '@/hooks/plus/refresh-entitlement';
import { usePlusAccess } from '@/hooks/plus/usePlusAccess';
import { useServices } from '@/hooks/useServices';
import type { PlusFeature } from '@/types/billing.types';

interface PlusGateControls {
  readonly hasPlus: boolean;
  /**
   * Runs `action` now, or opens the paywall and runs it after a purchase, once back on the calling
   * screen. Inside `action`, use `readPlusAccess()` in place of `hasPlus`.
   */
  readonly runWithPlus: (feature: PlusFeature, action: () => unknown) => void;
}

function runOrOpenPaywall(feature: PlusFeature, action: () => unknown): void {
  if (readPlusAccess() === 'unlocked') action();
  else openPaywall(feature, action);
}

export function usePlusGate(): PlusGateControls {
  const services = useServices();
  const hasPlus = usePlusAccess() === 'unlocked';

  const runWithPlus: PlusGateControls['runWithPlus'] = (feature, action) => {
    if (readPlusAccess() !== 'checking') runOrOpenPaywall(feature, action);
    else void refreshEntitlement(services).then(() => runOrOpenPaywall(feature, action));
  };

  return { hasPlus, runWithPlus };
}

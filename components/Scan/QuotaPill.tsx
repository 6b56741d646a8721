import type { ReactNode } from 'react';
import { OverlayPill } from '@/components/Scan/OverlayPill';
import { useStoredValue } from '@/hooks/useStoredValue';
import { scanQuotaStore } from '@/store/scan-quota-store';
import { cancelRetake } from '@/store/scan-session-store';
import type { ScanAccess } from '@/types/scan.types';
import { formatCount } from '@/utils/text/format-count';

export function QuotaPill({ access }: { readonly access: ScanAccess }): ReactNode {
  const { freeScansLeft } = useStoredValue(scanQuotaStore);
  if (access === 'retake') {
    return (
      <OverlayPill
        icon="close"
        label="Free retake"
        accessibilityLabel="Cancel free retake"
        onPress={cancelRetake}
      />
    );
  }
  if (access === 'plus') return <OverlayPill icon="infinite" label="Unlimited scans" />;
  return <OverlayPill label={`${formatCount(freeScansLeft, 'free scan')} left`} />;
}

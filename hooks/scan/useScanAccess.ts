import { usePlusGate } from '@/hooks/plus/usePlusGate';
import { useRecord } from '@/hooks/useRecord';
import { useStoredValue } from '@/hooks/useStoredValue';
import { scanQuotaStore } from '@/store/scan-quota-store';
import { useScanSessionStore } from '@/store/scan-session-store';
import { scanStore } from '@/store/scan-store';
import type { ScanAccess } from '@/types/scan.types';
import { resolveScanAccess } from '@/utils/scan/resolve-scan-access';

export function useScanAccess(): ScanAccess {
  const { hasPlus } = usePlusGate();
  const { freeScansLeft } = useStoredValue(scanQuotaStore);
  const retakeScanId = useScanSessionStore((session) => session.retakeScanId);
  const retakeScan = useRecord(scanStore, retakeScanId);
  return resolveScanAccess({ hasPlus, freeScansLeft, retakeScan });
}

import type { Scan, ScanAccess } from '@/types/scan.types';
import { hasFreeRetake } from '@/utils/scan/has-free-retake';

interface AccessInput {
  readonly hasPlus: boolean;
  readonly freeScansLeft: number;
  readonly retakeScan: Scan | null;
}

/** One rule for Capture and for flash, so flash is free exactly as long as scans are. */
export function resolveScanAccess({ hasPlus, freeScansLeft, retakeScan }: AccessInput): ScanAccess {
  if (retakeScan && hasFreeRetake(retakeScan)) return 'retake';
  if (hasPlus) return 'plus';
  return freeScansLeft > 0 ? 'free-scan' : 'locked';
}

import type { Scan } from '@/types/scan.types';
import { convertHexToLab } from '@/utils/color/convert-hex';

/** A calibrated standard scan. `lab` follows `hex`. */
export function createScan({ hex = '#95A08F', ...overrides }: Partial<Scan> = {}): Scan {
  return {
    id: 'scan-1',
    createdAt: '2026-03-14T17:30:00.000Z',
    lab: convertHexToLab(hex),
    hex,
    method: 'standard',
    lightState: 'good',
    cctEstimate: 5800,
    isCalibrated: true,
    usedFreeQuota: true,
    ...overrides,
  };
}

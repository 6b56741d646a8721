import { z } from 'zod';
import { FREE_SCAN_COUNT } from '@/constants/scan';
import { createValueStore } from '@/store/create-value-store';

const scanQuotaSchema = z.object({ freeScansLeft: z.int().min(0).max(FREE_SCAN_COUNT) });

export const scanQuotaStore = createValueStore('scan-quota', scanQuotaSchema, {
  initialValue: { freeScansLeft: FREE_SCAN_COUNT },
  // The value is first written when a scan is used, so an unreadable one is not a fresh install.
  recoveryValue: { freeScansLeft: 0 },
});

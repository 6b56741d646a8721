import { v4 as createUuid } from 'uuid';
import { scanQuotaStore } from '@/store/scan-quota-store';
import { scanStore } from '@/store/scan-store';
import type { Reading } from '@/types/scan.types';
import { convertLabToHex } from '@/utils/color/convert-hex';

interface SaveOptions {
  readonly now: Date;
  readonly usedFreeQuota: boolean;
  /** The scan to overwrite. Reusing its id replaces it in one write. */
  readonly replacedScanId: string | null;
}

/** Stores `reading` and resolves to its id. If it rejects, the quota is unchanged. */
export async function saveScan(
  reading: Reading,
  { now, usedFreeQuota, replacedScanId }: SaveOptions,
): Promise<string> {
  const id = replacedScanId ?? createUuid();
  const hex = convertLabToHex(reading.lab);
  await scanStore.saveRecord({ ...reading, id, createdAt: now.toISOString(), hex, usedFreeQuota });
  if (!usedFreeQuota) return id;

  try {
    await scanQuotaStore.updateValue(({ freeScansLeft }) => ({ freeScansLeft: freeScansLeft - 1 }));
  } catch (error) {
    await scanStore.deleteRecords([id]);
    throw error;
  }
  return id;
}

import { createRecordStore } from '@/store/create-record-store';
import type { Scan } from '@/types/scan.types';
import { scanSchema } from '@/utils/scan/scan-schema';

export const scanStore = createRecordStore<Scan>('scan', scanSchema);

import type { ReactNode } from 'react';
import { MissingScreen } from '@/components/Layout/MissingScreen';
import { ScanResult } from '@/components/Result/ScanResult';
import { useRecord } from '@/hooks/useRecord';
import { scanStore } from '@/store/scan-store';

export function ResultScreen({ scanId }: { readonly scanId: string }): ReactNode {
  const scan = useRecord(scanStore, scanId);
  return scan ? <ScanResult scan={scan} /> : <MissingScreen subject="scan" />;
}

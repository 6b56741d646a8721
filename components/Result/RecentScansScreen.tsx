import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { ScreenList } from '@/components/Layout/ScreenList';
import { RecentScanCard } from '@/components/Result/RecentScanCard';
import { useRecords } from '@/hooks/useRecords';
import { scanStore } from '@/store/scan-store';

export function RecentScansScreen(): ReactNode {
  const scans = useRecords(scanStore);
  return (
    <DetailScreen title="Recent scans">
      <ScreenList
        data={scans}
        keyExtractor={(scan) => scan.id}
        renderItem={({ item }) => <RecentScanCard scan={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="scan"
            title="No scans yet"
            message="Every wall you match is kept here, and opening one again is always free."
          >
            <Button label="Scan a wall" onPress={() => router.dismissTo('/')} />
          </EmptyState>
        }
      />
    </DetailScreen>
  );
}

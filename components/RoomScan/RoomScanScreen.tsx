import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { Notice } from '@/components/Feedback/Notice';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { NewRoomSheet } from '@/components/Rooms/NewRoomSheet';
import { RoomScanFailureState } from '@/components/RoomScan/RoomScanFailureState';
import { RoomScanGuide } from '@/components/RoomScan/RoomScanGuide';
import { RoomScanReview } from '@/components/RoomScan/RoomScanReview';
import { useRoomScan } from '@/hooks/rooms/useRoomScan';

export function RoomScanScreen(): ReactNode {
  const { state, isScanning, startScan } = useRoomScan();
  const isSupported = state.status !== 'unsupported';
  const [isManualEntryOpen, setIsManualEntryOpen] = useState(!isSupported);
  if (state.status === 'measured') return <RoomScanReview scannedGeometry={state.geometry} />;

  const manualEntryButton = (
    <Button
      label="Enter measurements"
      variant={isSupported ? 'secondary' : 'primary'}
      isDisabled={isScanning}
      onPress={() => setIsManualEntryOpen(true)}
    />
  );
  const scanButton = (
    <Button
      label={state.status === 'failed' ? 'Scan again' : 'Start scan'}
      icon="scan-outline"
      isLoading={isScanning}
      onPress={startScan}
    />
  );

  return (
    <DetailScreen title="Room scan" footer={isSupported ? scanButton : manualEntryButton}>
      <ScreenScrollView>
        {state.status === 'cancelled' && (
          <Notice tone="neutral" message="Scan canceled. Nothing was saved." />
        )}
        {(state.status === 'idle' || state.status === 'cancelled') && (
          <>
            <RoomScanGuide />
            {manualEntryButton}
          </>
        )}
        {state.status === 'failed' && (
          <RoomScanFailureState reason={state.reason}>{manualEntryButton}</RoomScanFailureState>
        )}
        {!isSupported && (
          <EmptyState
            icon="create-outline"
            title="This phone can’t scan rooms"
            message="Scanning needs an iPhone with a depth sensor. A tape measure works just as well."
          />
        )}
      </ScreenScrollView>
      {isManualEntryOpen && (
        <NewRoomSheet navigationMethod="replace" onClose={() => setIsManualEntryOpen(false)} />
      )}
    </DetailScreen>
  );
}

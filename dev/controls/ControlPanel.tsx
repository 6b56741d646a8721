import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { SPACING } from '@/constants/design';
import { BillingControls } from '@/dev/controls/BillingControls';
import { CalendarControls } from '@/dev/controls/CalendarControls';
import { CameraControls } from '@/dev/controls/CameraControls';
import { ClockControls } from '@/dev/controls/ClockControls';
import { DepthScannerControls } from '@/dev/controls/DepthScannerControls';
import { NotificationControls } from '@/dev/controls/NotificationControls';
import { StorageControls } from '@/dev/controls/StorageControls';
import { WallArControls } from '@/dev/controls/WallArControls';

export function ControlPanel(): ReactNode {
  const isPreview = Platform.OS === 'web';
  return (
    <ScrollView testID="dev-controls" contentContainerStyle={styles.content}>
      <AppText variant="title">Dev controls</AppText>
      {isPreview && <CameraControls />}
      <BillingControls />
      <ClockControls />
      {isPreview && (
        <>
          <DepthScannerControls />
          <WallArControls />
          <CalendarControls />
          <NotificationControls />
          <StorageControls />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
});

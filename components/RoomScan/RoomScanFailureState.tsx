import type { PropsWithChildren, ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { EmptyState } from '@/components/Feedback/EmptyState';
import type { IconName } from '@/components/Icon/Icon';
import { useServices } from '@/hooks/useServices';
import type { RoomScanFailure } from '@/types/depth-scanner.types';

const FAILURE_TEXT: Readonly<
  Record<RoomScanFailure, { icon: IconName; title: string; message: string }>
> = {
  'camera-denied': {
    icon: 'camera-outline',
    title: 'Camera access is off',
    message: 'The scan needs the camera to find the walls. Allow it in Settings, then scan again.',
  },
  'no-walls': {
    icon: 'scan-outline',
    title: 'No walls were found',
    message:
      'Stand a few steps from a wall, and wait for its outline to appear before you move on.',
  },
  'too-large': {
    icon: 'expand-outline',
    title: 'That’s too much for one scan',
    message: 'Scan one room at a time, or split a large space into two.',
  },
  'too-hot': {
    icon: 'thermometer-outline',
    title: 'Your phone is too warm',
    message: 'Let it cool for a few minutes, then scan again.',
  },
  'tracking-lost': {
    icon: 'locate-outline',
    title: 'The scan lost its place',
    message: 'Turn on more lights and move slowly, keeping a wall in view.',
  },
  unknown: {
    icon: 'alert-circle-outline',
    title: 'The scan didn’t finish',
    message: 'Scan again, or enter the measurements yourself.',
  },
};

export function RoomScanFailureState({
  reason,
  children,
}: PropsWithChildren<{ readonly reason: RoomScanFailure }>): ReactNode {
  const { links } = useServices();
  return (
    <EmptyState tone="warning" {...FAILURE_TEXT[reason]}>
      {reason === 'camera-denied' && (
        <Button label="Open Settings" variant="secondary" onPress={() => links.openSettings()} />
      )}
      {children}
    </EmptyState>
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { CircleButton } from '@/components/Button/CircleButton';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { TabScreen } from '@/components/Layout/TabScreen';
import { PERMISSION_TEXT } from '@/components/Scan/permission-text';

const TEXT_BY_REASON = {
  ...PERMISSION_TEXT,
  failed: {
    title: 'The camera didn’t start',
    message: 'Another app may be using it. Close that app, then try again.',
    actionLabel: 'Try again',
  },
  unsupported: {
    title: 'This camera can’t measure color',
    message: 'It hides how it adjusts pictures, so a match would be a guess. No scan was used.',
    actionLabel: 'Check again',
  },
} as const;

interface CameraUnavailableProps {
  readonly reason: keyof typeof TEXT_BY_REASON;
  readonly onResolve: () => void;
}

/** The Scan tab without a usable camera. It links to paint search and recent scans. */
export function CameraUnavailable({ reason, onResolve }: CameraUnavailableProps): ReactNode {
  const { title, message, actionLabel } = TEXT_BY_REASON[reason];
  const resolveAction = { label: actionLabel, onPress: onResolve };
  const searchAction = { label: 'Search paints', onPress: () => router.navigate('/search') };
  const [primaryAction, secondaryAction] =
    reason === 'unsupported' ? [searchAction, resolveAction] : [resolveAction, searchAction];

  return (
    <TabScreen
      title="Scan"
      actions={
        <CircleButton
          icon="time-outline"
          label="Recent scans"
          isOnDark
          onPress={() => router.navigate('/scans')}
        />
      }
    >
      <ScreenScrollView>
        <EmptyState
          icon="camera"
          tone={reason === 'undetermined' ? 'accent' : 'warning'}
          title={title}
          message={message}
        >
          <Button {...primaryAction} />
          <Button {...secondaryAction} variant="secondary" />
        </EmptyState>
      </ScreenScrollView>
    </TabScreen>
  );
}

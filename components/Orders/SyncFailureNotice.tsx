import type { ReactNode } from 'react';
import { Notice } from '@/components/Feedback/Notice';

export function SyncFailureNotice({ onRetry }: { readonly onRetry: () => void }): ReactNode {
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      message="We couldn’t check for updates. This is the last status we have."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

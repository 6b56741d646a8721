import type { ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { IconSheet } from '@/components/Sheet/IconSheet';
import { AppText } from '@/components/Text/AppText';
import { COLORS } from '@/constants/design';
import type { BackupRejection } from '@/types/backup.types';
import { describeRejection } from '@/utils/backup/describe-rejection';

interface RejectionSheetProps {
  readonly rejection: BackupRejection;
  readonly onRetry: () => void;
  readonly onClose: () => void;
}

export function RejectionSheet({ rejection, onRetry, onClose }: RejectionSheetProps): ReactNode {
  const { title, message } = describeRejection(rejection);
  return (
    <IconSheet
      title={title}
      subtitle="Nothing was changed"
      icon="alert"
      tone="warning"
      onClose={onClose}
    >
      <AppText color={COLORS.textSecondary}>{message}</AppText>
      <Button label="Choose another file" onPress={onRetry} />
      <Button label="Close" variant="plain" onPress={onClose} />
    </IconSheet>
  );
}

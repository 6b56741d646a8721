import type { PropsWithChildren, ReactNode } from 'react';
import type { IconName } from '@/components/Icon/Icon';
import { IconSheet } from '@/components/Sheet/IconSheet';
import { AppText } from '@/components/Text/AppText';
import { COLORS, type Tone } from '@/constants/design';
import { useScanAccess } from '@/hooks/scan/useScanAccess';
import { dismissPrompt } from '@/store/scan-session-store';
import type { ScanAccess } from '@/types/scan.types';

const QUOTA_NOTES: Partial<Record<ScanAccess, string>> = {
  'free-scan': 'No free scan was used',
  retake: 'You still have your free retake',
};

export interface PromptText {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
}

interface PromptSheetProps extends PromptText, PropsWithChildren {
  readonly tone?: Tone;
}

/** The frame of every sheet that comes between a capture and its Result. */
export function PromptSheet({
  icon,
  title,
  message,
  tone = 'warning',
  children,
}: PromptSheetProps): ReactNode {
  const quotaNote = QUOTA_NOTES[useScanAccess()];
  return (
    <IconSheet title={title} subtitle={quotaNote} icon={icon} tone={tone} onClose={dismissPrompt}>
      <AppText color={COLORS.textSecondary}>{message}</AppText>
      {children}
    </IconSheet>
  );
}

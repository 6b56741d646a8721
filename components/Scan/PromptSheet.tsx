import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/Icon/Icon';
import { IconCircle } from '@/components/Icon/IconCircle';
import { Sheet } from '@/components/Sheet/Sheet';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING, type Tone } from '@/constants/design';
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
  const header = (
    <View style={styles.header}>
      <IconCircle icon={icon} size={52} tone={tone} />
      <View style={styles.titles}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {!!quotaNote && (
          <AppText variant="caption" color={COLORS.textSecondary}>
            {quotaNote}
          </AppText>
        )}
      </View>
    </View>
  );
  return (
    <Sheet title={title} header={header} onClose={dismissPrompt}>
      <AppText color={COLORS.textSecondary}>{message}</AppText>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});

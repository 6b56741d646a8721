import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton, type TextButtonProps } from '@/components/Button/TextButton';
import { Icon, type IconName } from '@/components/Icon/Icon';
import { AppText } from '@/components/Text/AppText';
import { COLORS, MAX_FONT_SCALES, RADII, SPACING, TONES, type Tone } from '@/constants/design';

export interface NoticeProps {
  readonly message: string;
  readonly title?: string;
  readonly icon?: IconName;
  /** Draws a tinted box. Without it the notice is secondary text with no background. */
  readonly tone?: Tone;
  readonly action?: TextButtonProps;
}

export function Notice({
  message,
  title,
  icon = 'information-circle-outline',
  tone,
  action,
}: NoticeProps): ReactNode {
  const { foreground, background } = TONES[tone ?? 'neutral'];
  return (
    <View style={[styles.notice, tone && [styles.box, { backgroundColor: background }]]}>
      <Icon name={icon} color={foreground} />
      <View accessible role={tone === 'danger' ? 'alert' : undefined} style={styles.text}>
        {!!title && (
          <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALES.heading}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color={tone ? COLORS.text : COLORS.textSecondary}>
          {message}
        </AppText>
      </View>
      {action && <TextButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: SPACING.xs },
  box: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADII.control },
  text: { flex: 1 },
});

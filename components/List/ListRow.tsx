import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Icon, type IconName } from '@/components/Icon/Icon';
import { IconCircle } from '@/components/Icon/IconCircle';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING } from '@/constants/design';

export interface ListRowProps {
  readonly title: string;
  readonly titleVariant?: 'bodyStrong' | 'headline';
  readonly subtitle?: string;
  readonly icon?: IconName;
  readonly leading?: ReactNode;
  readonly value?: string;
  /** Must hold no control of its own if the row has `onPress`. */
  readonly trailing?: ReactNode;
  readonly onPress?: () => void;
  /** Defaults to true for a row with `onPress` and no `trailing`. */
  readonly hasChevron?: boolean;
  readonly isDestructive?: boolean;
}

export function ListRow({
  title,
  titleVariant = 'bodyStrong',
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined && !trailing,
  isDestructive = false,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <IconCircle icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
      {leading}
      <View style={[styles.content, !subtitle && styles.wrapping]}>
        <View style={subtitle ? styles.text : styles.titleOnly}>
          <AppText
            variant={titleVariant}
            color={isDestructive ? COLORS.danger : COLORS.text}
            numberOfLines={3}
          >
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="caption" color={COLORS.textSecondary}>
              {subtitle}
            </AppText>
          )}
        </View>
        {!!value && (
          <AppText color={COLORS.textSecondary} style={styles.value}>
            {value}
          </AppText>
        )}
        {trailing}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} color={COLORS.textSecondary} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: SPACING.md },
  // With large text, the value moves below a lone title and does not squeeze it.
  wrapping: { flexWrap: 'wrap' },
  text: { flex: 1 },
  titleOnly: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});

import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Icon } from '@/components/Icon/Icon';
import { COLORS, SPACING } from '@/constants/design';

interface OptionRowProps extends PropsWithChildren {
  readonly role: 'checkbox' | 'radio';
  readonly isChecked: boolean;
  readonly onPress: () => void;
}

/** Makes its child, a row without `onPress`, a checkbox or a radio button. */
export function OptionRow({ role, isChecked, onPress, children }: OptionRowProps): ReactNode {
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={() => onPress()} style={styles.row}>
      <View style={styles.content}>{children}</View>
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isChecked ? COLORS.accent : COLORS.placeholder}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
  content: { flex: 1, marginRight: -SPACING.sm },
});

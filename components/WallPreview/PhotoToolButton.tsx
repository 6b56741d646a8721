import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Icon, type IconName } from '@/components/Icon/Icon';
import { AppText } from '@/components/Text/AppText';
import { COLORS, MIN_TARGET_PT, RADII } from '@/constants/design';

interface PhotoToolButtonProps {
  readonly icon: IconName;
  readonly label: string;
  readonly isDisabled: boolean;
  /** Makes the button a switch. */
  readonly isOn?: boolean;
  readonly onPress: () => void;
}

export function PhotoToolButton({
  icon,
  label,
  isDisabled,
  isOn,
  onPress,
}: PhotoToolButtonProps): ReactNode {
  const color = isOn ? COLORS.onDark : COLORS.text;
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isOn && styles.on, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
      <AppText variant="tab" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: MIN_TARGET_PT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 4,
    borderRadius: RADII.card - 3,
  },
  on: { backgroundColor: COLORS.text },
  disabled: { opacity: 0.35 },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Icon } from '@/components/Icon/Icon';
import { MIN_TARGET_PT, SPACING } from '@/constants/design';

interface BookmarkButtonProps {
  /** The paint or palette that the button saves. */
  readonly name: string;
  readonly onPress: () => void;
}

export function BookmarkButton({ name, onPress }: BookmarkButtonProps): ReactNode {
  return (
    <Touchable aria-label={`Save ${name}`} onPress={() => onPress()} style={styles.button}>
      <Icon name="bookmark-outline" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_PT,
    height: MIN_TARGET_PT,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -SPACING.md,
  },
});

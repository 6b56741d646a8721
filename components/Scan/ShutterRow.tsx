import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Icon } from '@/components/Icon/Icon';
import { overlayStyles } from '@/components/Scan/overlay-styles';
import { COLORS, RADII } from '@/constants/design';
import { OUTLINE_SHADOW } from '@/constants/scan-colors';

interface ShutterRowProps {
  readonly isBusy: boolean;
  readonly isLocked: boolean;
  readonly onCapture: () => void;
}

export function ShutterRow({ isBusy, isLocked, onCapture }: ShutterRowProps): ReactNode {
  const shortcutStyle = [styles.shortcut, overlayStyles.surface];
  return (
    <View style={styles.row}>
      <Touchable
        aria-label="Recent scans"
        onPress={() => router.navigate('/scans')}
        style={shortcutStyle}
      >
        <Icon name="time-outline" size={23} color={COLORS.onDark} />
      </Touchable>
      <Touchable
        aria-label="Capture"
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={() => onCapture()}
        style={styles.ring}
      >
        <View style={styles.disc}>
          {isBusy && <ActivityIndicator aria-hidden color={COLORS.text} />}
          {!isBusy && isLocked && <Icon name="lock-closed" size={22} />}
        </View>
      </Touchable>
      <Touchable
        aria-label="Search paints"
        onPress={() => router.navigate('/search')}
        style={shortcutStyle}
      >
        <Icon name="search" size={21} color={COLORS.onDark} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row, and with it the shutter, shrinks on a short phone.
  row: {
    height: 80,
    minHeight: 56,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 44,
  },
  ring: {
    height: '100%',
    aspectRatio: 1,
    padding: 4,
    borderWidth: 4,
    borderColor: COLORS.onDark,
    borderRadius: RADII.pill,
    boxShadow: OUTLINE_SHADOW,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.onDark,
  },
  shortcut: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});

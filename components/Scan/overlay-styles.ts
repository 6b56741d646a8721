import { StyleSheet } from 'react-native';
import { COLORS } from '@/constants/design';

export const overlayStyles = StyleSheet.create({
  /** Dark enough for white text over a white wall. */
  surface: { backgroundColor: COLORS.overlay, borderWidth: 1, borderColor: COLORS.onDarkFill },
});

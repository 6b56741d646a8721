import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TAB_BAR_HEIGHT_PT } from '@/constants/design';

interface TabBarLayout {
  /** From the screen's bottom edge to the bar's bottom edge, in points. */
  readonly bottom: number;
  /** From the screen's bottom edge to the bar's top edge, in points. */
  readonly clearance: number;
}

export function useTabBarLayout(): TabBarLayout {
  const bottom = Math.max(useSafeAreaInsets().bottom, SPACING.md);
  return { bottom, clearance: bottom + TAB_BAR_HEIGHT_PT };
}

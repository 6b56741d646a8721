import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeaderGradient } from '@/components/Layout/HeaderGradient';
import { AppText } from '@/components/Text/AppText';
import { COLORS, MIN_TARGET_PT, RADII, SPACING } from '@/constants/design';
import { ContentPaddingContext } from '@/context/content-padding-context';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';

interface TabScreenProps extends PropsWithChildren {
  readonly title: string;
  /** `CircleButton`s with `isOnDark`, beside the title. */
  readonly actions?: ReactNode;
  /** Drawn on the gradient below the title, such as a search field. */
  readonly accessory?: ReactNode;
}

/** The frame of a tab. Its child is a `ScreenScrollView` or a `ScreenList`. */
export function TabScreen({ title, actions, accessory, children }: TabScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { clearance } = useTabBarLayout();
  return (
    <View style={styles.screen}>
      <HeaderGradient style={[styles.header, { paddingTop: insets.top + SPACING.lg }]}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="display" color={COLORS.onDark} style={styles.title}>
            {title}
          </AppText>
          {actions}
        </View>
        {accessory}
      </HeaderGradient>
      <ContentPaddingContext value={{ paddingTop: 20, paddingBottom: clearance + SPACING.lg }}>
        <View style={styles.body}>{children}</View>
      </ContentPaddingContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.page },
  header: { gap: 10, paddingHorizontal: 20, paddingBottom: RADII.sheet + 18 },
  titleRow: { minHeight: MIN_TARGET_PT, flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
  body: {
    flex: 1,
    overflow: 'hidden',
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.page,
  },
});

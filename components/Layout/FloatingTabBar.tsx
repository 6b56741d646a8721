import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { GlassPanel } from '@/components/Card/GlassPanel';
import { Icon } from '@/components/Icon/Icon';
import { AppText } from '@/components/Text/AppText';
import { COLORS, FLOATING_SHADOW, RADII, SPACING, TAB_BAR_HEIGHT_PT } from '@/constants/design';
import { TABS } from '@/constants/tabs';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { bottom } = useTabBarLayout();
  return (
    <View style={[styles.frame, { bottom }]}>
      <GlassPanel role="tablist" style={styles.bar}>
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index].name === routeName;
          const color = isSelected ? COLORS.accent : COLORS.textSecondary;
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
              <AppText variant="tab" color={color} maxFontSizeMultiplier={1.1} numberOfLines={1}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </GlassPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 14,
    right: 14,
    borderRadius: TAB_BAR_HEIGHT_PT / 2,
    boxShadow: FLOATING_SHADOW,
  },
  bar: {
    height: TAB_BAR_HEIGHT_PT,
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: TAB_BAR_HEIGHT_PT / 2,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  selected: { backgroundColor: COLORS.accentTint },
});

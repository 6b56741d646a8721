import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { AppText } from '@/components/Text/AppText';
import { COLORS, MIN_TARGET_PT, SPACING } from '@/constants/design';

const LEGAL_LINKS = [
  { label: 'Terms', path: '/terms' },
  { label: 'Privacy', path: '/privacy' },
] as const;

/** `children` is the main action, if there is one. */
export function PaywallFooter({ children }: PropsWithChildren): ReactNode {
  return (
    <>
      {children && <View style={styles.action}>{children}</View>}
      <View style={styles.links}>
        {LEGAL_LINKS.map(({ label, path }) => (
          <Touchable key={path} onPress={() => router.navigate(path)} style={styles.link}>
            <AppText variant="caption" color={COLORS.textSecondary} style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  action: { paddingTop: SPACING.md },
  links: { flexDirection: 'row', justifyContent: 'center' },
  link: { minHeight: MIN_TARGET_PT, justifyContent: 'center', paddingHorizontal: 10 },
  label: { textDecorationLine: 'underline' },
});

import { PortalProvider } from '@gorhom/portal';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheetStore } from '@/store/sheet-store';

/** Draws open sheets above `children`, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const hasOpenSheet = useSheetStore((state) => state.openCount > 0);
  return (
    <PortalProvider>
      <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.content}>
        {children}
      </View>
    </PortalProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { SheetPanel, type SheetProps } from '@/components/Sheet/SheetPanel';

/**
 * A bottom sheet, open while it is mounted and its screen is focused. `children` render outside
 * the screen's navigation context and one pass after it, so a text field keeps its state in them.
 */
export function Sheet(props: SheetProps): ReactNode {
  if (!useIsFocused()) return null;
  return (
    <Portal>
      <SheetPanel {...props} />
    </Portal>
  );
}

import type { ComponentProps, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useContentStyle } from '@/hooks/useContentStyle';

/** Leaves room for the focused field's error message above the keyboard. */
const KEYBOARD_CLEARANCE_PT = 56;

/** A screen's padded, scrolling body. It keeps the focused field above the keyboard. */
export function ScreenScrollView(props: ComponentProps<typeof KeyboardAwareScrollView>): ReactNode {
  const contentStyle = useContentStyle();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE_PT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      {...props}
    />
  );
}

import type { ComponentProps, ReactNode } from 'react';
import { AppText } from '@/components/Text/AppText';
import { COLORS, MAX_FONT_SCALES } from '@/constants/design';

/** Text over the camera preview. */
export function OverlayText(props: ComponentProps<typeof AppText>): ReactNode {
  return (
    <AppText color={COLORS.onDark} maxFontSizeMultiplier={MAX_FONT_SCALES.compact} {...props} />
  );
}

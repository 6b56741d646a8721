import type { ComponentProps, ReactNode } from 'react';
import { AppText } from '@/components/Text/AppText';
import { COLORS } from '@/constants/design';

/** The overlay cannot scroll and must leave the reticle clear, which limits how far text can grow. */
const MAX_FONT_SCALE = 1.3;

/** Text over the camera preview. */
export function OverlayText(props: ComponentProps<typeof AppText>): ReactNode {
  return <AppText color={COLORS.onDark} maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}

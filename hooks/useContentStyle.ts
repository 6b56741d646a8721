import { use } from 'react';
import type { ViewStyle } from 'react-native';
import { SPACING } from '@/constants/design';
import { ContentPaddingContext } from '@/context/content-padding-context';

/** The `contentContainerStyle` of a screen's scrolling body. */
export function useContentStyle(): ViewStyle {
  const padding = use(ContentPaddingContext);
  return { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, ...padding };
}

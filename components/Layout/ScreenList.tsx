import type { ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useContentStyle } from '@/hooks/useContentStyle';

/** A screen's padded, virtualized body. */
export function ScreenList<Item>({
  contentContainerStyle,
  ...listProps
}: FlatListProps<Item>): ReactNode {
  const contentStyle = useContentStyle();
  return (
    <FlatList
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      {...listProps}
    />
  );
}

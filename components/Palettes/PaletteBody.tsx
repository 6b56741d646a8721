import type { ReactNode } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { EmptyState } from '@/components/Feedback/EmptyState';
import { Deferred } from '@/components/Layout/Deferred';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { SwatchNotice } from '@/components/Paint/SwatchNotice';
import { ColorStack } from '@/components/Palettes/ColorStack';
import type { PaletteEditor } from '@/hooks/palettes/usePaletteEditor';
import { useContentStyle } from '@/hooks/useContentStyle';
import { useRecord } from '@/hooks/useRecord';
import { projectStore } from '@/store/project-store';
import type { Palette } from '@/types/palette.types';

interface PaletteBodyProps {
  readonly palette: Palette;
  readonly editor: PaletteEditor;
  readonly onEdit: (field: 'name' | 'project') => void;
}

export function PaletteBody({ palette, editor, onEdit }: PaletteBodyProps): ReactNode {
  const project = useRecord(projectStore, palette.projectId);
  const contentStyle = useContentStyle();
  // Scrolling during a drag needs an animated ref, which `ScreenScrollView` does not take.
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const hasColors = palette.colorIds.length > 0;

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={contentStyle}>
      <Deferred>
        {hasColors ? (
          <ColorStack
            colorIds={palette.colorIds}
            scrollableRef={scrollRef}
            onMove={editor.moveColor}
            onRemove={editor.removeColor}
          />
        ) : (
          <EmptyState
            icon="color-fill-outline"
            title="No colors yet"
            message="Add a paint by its name or code, or save a match from a scan."
          />
        )}
        {hasColors && <SwatchNotice />}
        <RowGroup>
          <ListRow title="Name" value={palette.name} onPress={() => onEdit('name')} />
          <ListRow
            title="Project"
            value={project?.name ?? 'None'}
            onPress={() => onEdit('project')}
          />
        </RowGroup>
      </Deferred>
    </Animated.ScrollView>
  );
}

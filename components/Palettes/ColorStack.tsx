import { useState, type ReactNode } from 'react';
import Sortable, { type SortableGridProps } from 'react-native-sortables';
import { Card } from '@/components/Card/Card';
import { ColorBand } from '@/components/Palettes/ColorBand';
import { ColorMenuSheet } from '@/components/Palettes/ColorMenuSheet';
import { MISSING_PAINT_NAME } from '@/constants/palettes';
import { useCatalog } from '@/hooks/useCatalog';
import { useServices } from '@/hooks/useServices';
import { findColorById } from '@/utils/catalog/find-color-by-id';

/** A short palette shares this height among its swatches. */
const MIN_STACK_HEIGHT_PT = 330;

interface ColorStackProps extends Pick<SortableGridProps<string>, 'scrollableRef'> {
  readonly colorIds: readonly string[];
  /** Resolves to false if the new order was not saved. */
  readonly onMove: (colorId: string, index: number) => Promise<boolean>;
  readonly onRemove: (colorId: string) => void;
}

/** A palette's colors as touching swatches, like a paint strip, reordered by drag or by menu. */
export function ColorStack({
  colorIds,
  scrollableRef,
  onMove,
  onRemove,
}: ColorStackProps): ReactNode {
  const catalog = useCatalog();
  const { haptics } = useServices();
  const [menuColorId, setMenuColorId] = useState<string | null>(null);
  // The grid keeps the dragged order itself, so after a failed save it must mount again.
  const [failedDragCount, setFailedDragCount] = useState(0);

  const saveDrag = async (colorId: string, index: number): Promise<void> => {
    if (colorIds[index] === colorId) return;
    if (!(await onMove(colorId, index))) setFailedDragCount((count) => count + 1);
  };

  return (
    <Card>
      <Sortable.Grid
        key={failedDragCount}
        data={[...colorIds]}
        customHandle
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        overDrag="none"
        scrollableRef={scrollableRef}
        onDragStart={() => haptics.playFeedback('tap')}
        onDragEnd={({ key, toIndex }) => saveDrag(key, toIndex)}
        renderItem={({ item: colorId }) => (
          <ColorBand
            color={findColorById(catalog, colorId)}
            minHeight={MIN_STACK_HEIGHT_PT / colorIds.length}
            isDraggable={colorIds.length > 1}
            onOpenMenu={() => setMenuColorId(colorId)}
          />
        )}
      />
      {menuColorId !== null && (
        <ColorMenuSheet
          name={findColorById(catalog, menuColorId)?.name ?? MISSING_PAINT_NAME}
          index={colorIds.indexOf(menuColorId)}
          colorCount={colorIds.length}
          onMove={(index) => onMove(menuColorId, index)}
          onRemove={() => onRemove(menuColorId)}
          onClose={() => setMenuColorId(null)}
        />
      )}
    </Card>
  );
}

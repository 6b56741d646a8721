import { useState } from 'react';
import { useColorsOfYear } from '@/hooks/discover/useColorsOfYear';
import { pickColor } from '@/hooks/pick-color';
import { useCatalog } from '@/hooks/useCatalog';
import { useRecords } from '@/hooks/useRecords';
import { paletteStore } from '@/store/palette-store';
import type { CatalogColor } from '@/types/catalog.types';
import { listPaintOptions } from '@/utils/wall-preview/list-paint-options';

export interface PaintSelection {
  readonly paint: CatalogColor;
  readonly options: readonly CatalogColor[];
  readonly selectPaint: (paint: CatalogColor) => void;
  readonly searchPaint: () => Promise<void>;
}

/** `options` is computed on mount only, so that saving a color does not reorder it. */
export function usePaintSelection(initialPaints: readonly CatalogColor[]): PaintSelection {
  const catalog = useCatalog();
  const palettes = useRecords(paletteStore);
  const suggestions = useColorsOfYear().map(({ color }) => color);
  const [options, setOptions] = useState(() =>
    listPaintOptions(catalog, { initialPaints, palettes, suggestions }),
  );
  const [paint, selectPaint] = useState(options[0]);

  const searchPaint = async (): Promise<void> => {
    const pickedPaint = await pickColor();
    if (!pickedPaint) return;
    setOptions((current) => [pickedPaint, ...current.filter(({ id }) => id !== pickedPaint.id)]);
    selectPaint(pickedPaint);
  };

  return { paint, options, selectPaint, searchPaint };
}

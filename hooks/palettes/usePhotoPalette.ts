import { useState } from 'react';
import { useAnalyzedPhoto, type PhotoPicker } from '@/hooks/palettes/useAnalyzedPhoto';
import { useCatalog } from '@/hooks/useCatalog';
import type { CatalogColor } from '@/types/catalog.types';
import { extractPalette } from '@/utils/palettes/extract-palette';

/** The PNG is decoded in JavaScript, and extraction gains nothing from more pixels. */
const MAX_DECODED_SIDE_PX = 128;

interface PhotoPalette extends PhotoPicker<readonly CatalogColor[]> {
  readonly selectedColors: readonly CatalogColor[];
  readonly toggleColor: (color: CatalogColor) => void;
}

export function usePhotoPalette(): PhotoPalette {
  const catalog = useCatalog();
  const [deselectedIds, setDeselectedIds] = useState<readonly string[]>([]);
  const picker = useAnalyzedPhoto<readonly CatalogColor[]>(MAX_DECODED_SIDE_PX, async (image) => {
    const colors = extractPalette(catalog, image);
    if (colors.length === 0) return 'transparent';
    setDeselectedIds([]);
    return colors;
  });
  const extractedColors = picker.analyzedPhoto?.analysis ?? [];

  return {
    ...picker,
    selectedColors: extractedColors.filter(({ id }) => !deselectedIds.includes(id)),
    toggleColor: ({ id }) =>
      setDeselectedIds((ids) =>
        ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id],
      ),
  };
}

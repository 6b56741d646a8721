import { useEffect, useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useCatalog } from '@/hooks/useCatalog';
import { useServices } from '@/hooks/useServices';
import type { CatalogColor } from '@/types/catalog.types';
import type { Photo } from '@/types/image.types';
import { extractPalette } from '@/utils/palettes/extract-palette';

/** The PNG is decoded in JavaScript, and extraction gains nothing from more pixels. */
const MAX_DECODED_SIDE_PX = 128;

export type PhotoFailure = 'denied' | 'unreadable' | 'transparent';

export interface PhotoExtraction {
  readonly photo: Photo;
  readonly colors: readonly CatalogColor[];
}

interface PhotoPalette {
  /** The last successful extraction. A cancelled or failed pick keeps it. */
  readonly extraction: PhotoExtraction | null;
  readonly keptColors: readonly CatalogColor[];
  readonly failure: PhotoFailure | null;
  readonly isLoading: boolean;
  readonly pickPhoto: (source: 'library' | 'camera') => void;
  readonly toggleColor: (color: CatalogColor) => void;
}

export function usePhotoPalette(): PhotoPalette {
  const { photos } = useServices();
  const catalog = useCatalog();
  const { isRunning, runAction } = useAction();
  const [extraction, setExtraction] = useState<PhotoExtraction | null>(null);
  const [discardedIds, setDiscardedIds] = useState<readonly string[]>([]);
  const [failure, setFailure] = useState<PhotoFailure | null>(null);

  useEffect(() => {
    if (extraction) return () => photos.discardPhoto(extraction.photo);
  }, [photos, extraction]);

  const pickAndExtract = async (source: 'library' | 'camera'): Promise<PhotoFailure | null> => {
    const result = await photos.pickPhoto(source);
    if (result.status !== 'picked') return result.status === 'cancelled' ? null : result.status;

    const { photo } = result;
    const image = await photos.readPixels(photo, MAX_DECODED_SIDE_PX).catch(() => null);
    const colors = image ? extractPalette(catalog, image) : [];
    if (colors.length === 0) {
      photos.discardPhoto(photo);
      return image ? 'transparent' : 'unreadable';
    }
    setExtraction({ photo, colors });
    setDiscardedIds([]);
    return null;
  };

  return {
    extraction,
    keptColors: extraction?.colors.filter(({ id }) => !discardedIds.includes(id)) ?? [],
    failure,
    isLoading: isRunning,
    pickPhoto: (source) =>
      runAction(() => pickAndExtract(source).then(setFailure, () => setFailure('unreadable'))),
    toggleColor: ({ id }) =>
      setDiscardedIds((ids) =>
        ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id],
      ),
  };
}

import { useEffect, useRef, useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { Photo, PhotoSource, PixelImage } from '@/types/image.types';

export type PhotoFailure = 'denied' | 'unreadable' | 'transparent';

export interface AnalyzedPhoto<Analysis> {
  readonly photo: Photo;
  readonly analysis: Analysis;
}

export interface PhotoPicker<Analysis> {
  /** A cancelled or failed pick keeps the previous photo. */
  readonly analyzedPhoto: AnalyzedPhoto<Analysis> | null;
  readonly failure: PhotoFailure | null;
  readonly isLoading: boolean;
  readonly pickPhoto: (source: PhotoSource) => void;
}

/**
 * Picks a photo and passes its pixels, scaled to `maxSidePx`, to `analyzeImage`. The photo's file
 * is deleted on a failure, on replacement and on unmount.
 */
export function useAnalyzedPhoto<Analysis extends object>(
  maxSidePx: number,
  analyzeImage: (image: PixelImage) => Promise<Analysis | PhotoFailure>,
): PhotoPicker<Analysis> {
  const { photos } = useServices();
  const { isRunning, runAction } = useAction();
  const [analyzedPhoto, setAnalyzedPhoto] = useState<AnalyzedPhoto<Analysis> | null>(null);
  const [failure, setFailure] = useState<PhotoFailure | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      if (analyzedPhoto) photos.discardPhoto(analyzedPhoto.photo);
    };
  }, [photos, analyzedPhoto]);

  const pickAndAnalyzePhoto = async (source: PhotoSource): Promise<PhotoFailure | null> => {
    const pickResult = await photos.pickPhoto(source);
    if (pickResult.status === 'cancelled') return null;
    if (pickResult.status !== 'picked') return pickResult.status;

    const { photo } = pickResult;
    const result = await photos
      .readPixels(photo, maxSidePx)
      .then(analyzeImage)
      .catch((): PhotoFailure => 'unreadable');
    const hasFailed = typeof result === 'string';
    if (!hasFailed && isMountedRef.current) setAnalyzedPhoto({ photo, analysis: result });
    else photos.discardPhoto(photo);
    return hasFailed ? result : null;
  };

  return {
    analyzedPhoto,
    failure,
    isLoading: isRunning,
    pickPhoto: (source) => runAction(() => pickAndAnalyzePhoto(source).then(setFailure)),
  };
}

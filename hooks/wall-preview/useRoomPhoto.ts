import { useEffect, useRef, useState } from 'react';
import { WORKING_SIDE_PX } from '@/constants/wall-preview';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { Photo, Photos } from '@/types/image.types';
import type { PhotoAnalysis } from '@/types/wall-preview.types';
import { analyzePhoto } from '@/utils/wall-preview/analyze-photo';

type PhotoSource = Parameters<Photos['pickPhoto']>[0];

export interface AnalyzedPhoto {
  readonly photo: Photo;
  readonly analysis: PhotoAnalysis;
}

export interface RoomPhotoPicker {
  /** A cancelled or failed pick keeps the previous photo. */
  readonly analyzedPhoto: AnalyzedPhoto | null;
  readonly failure: 'denied' | 'unreadable' | null;
  readonly isLoading: boolean;
  readonly pickPhoto: (source: PhotoSource) => void;
}

export function useRoomPhoto(): RoomPhotoPicker {
  const { photos } = useServices();
  const { isRunning, runAction } = useAction();
  const [analyzedPhoto, setAnalyzedPhoto] = useState<AnalyzedPhoto | null>(null);
  const [failure, setFailure] = useState<RoomPhotoPicker['failure']>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      if (analyzedPhoto) photos.discardPhoto(analyzedPhoto.photo);
    };
  }, [photos, analyzedPhoto]);

  const pickAndAnalyze = async (source: PhotoSource): Promise<RoomPhotoPicker['failure']> => {
    const result = await photos.pickPhoto(source);
    if (result.status === 'cancelled') return null;
    if (result.status !== 'picked') return result.status;

    const analysis = await photos
      .readPixels(result.photo, WORKING_SIDE_PX)
      .then(analyzePhoto)
      .catch(() => null);
    if (analysis && isMountedRef.current) setAnalyzedPhoto({ photo: result.photo, analysis });
    else photos.discardPhoto(result.photo);
    return analysis ? null : 'unreadable';
  };

  return {
    analyzedPhoto,
    failure,
    isLoading: isRunning,
    pickPhoto: (source) => runAction(() => pickAndAnalyze(source).then(setFailure)),
  };
}

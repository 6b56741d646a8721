import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { LoadingState } from '@/components/Feedback/LoadingState';
import { PhotoFailureNotice } from '@/components/PhotoPalette/PhotoFailureNotice';
import { PhotoSourceSheet } from '@/components/PhotoPalette/PhotoSourceSheet';
import { PhotoEditor } from '@/components/WallPreview/PhotoEditor';
import { PreviewIntro } from '@/components/WallPreview/PreviewIntro';
import type { PhotoPicker } from '@/hooks/palettes/useAnalyzedPhoto';
import type { WallPainting } from '@/hooks/wall-preview/useWallPainting';
import type { PaintMaterial, PhotoAnalysis } from '@/types/wall-preview.types';

interface PhotoStageProps extends PhotoPicker<PhotoAnalysis> {
  readonly wallPainting: WallPainting;
  readonly material: PaintMaterial;
}

export function PhotoStage({
  analyzedPhoto,
  failure,
  isLoading,
  pickPhoto,
  wallPainting,
  material,
}: PhotoStageProps): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (isLoading) return <LoadingState message="Finding the walls in your photo…" />;

  return (
    <>
      {failure && <PhotoFailureNotice failure={failure} />}
      {analyzedPhoto ? (
        <PhotoEditor
          {...analyzedPhoto}
          wallPainting={wallPainting}
          material={material}
          onReplacePhoto={() => setIsMenuOpen(true)}
        />
      ) : (
        <PreviewIntro
          material={material}
          title="Paint a photo of your room"
          message="Add a photo, then tap a wall. The photo stays on your phone."
        >
          <ButtonRow>
            <Button label="Choose photo" variant="secondary" onPress={() => pickPhoto('library')} />
            <Button label="Take photo" onPress={() => pickPhoto('camera')} />
          </ButtonRow>
        </PreviewIntro>
      )}
      {isMenuOpen && <PhotoSourceSheet onSelect={pickPhoto} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

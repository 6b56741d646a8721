import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { LoadingState } from '@/components/Feedback/LoadingState';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { SaveToPaletteSheet } from '@/components/Palettes/SaveToPaletteSheet';
import { PhotoFailureNotice } from '@/components/PhotoPalette/PhotoFailureNotice';
import { PhotoIntro } from '@/components/PhotoPalette/PhotoIntro';
import { PhotoPaints } from '@/components/PhotoPalette/PhotoPaints';
import { PhotoSourceSheet } from '@/components/PhotoPalette/PhotoSourceSheet';
import { usePhotoPalette } from '@/hooks/palettes/usePhotoPalette';
import { formatCount } from '@/utils/text/format-count';

const TITLE = 'Add from photo';

export function PhotoPaletteScreen(): ReactNode {
  const { analyzedPhoto, selectedColors, failure, isLoading, pickPhoto, toggleColor } =
    usePhotoPalette();
  const [openSheet, setOpenSheet] = useState<'source' | 'save' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const choosePhoto = (): void => pickPhoto('library');
  const takePhoto = (): void => pickPhoto('camera');

  if (isLoading) {
    return (
      <DetailScreen title={TITLE}>
        <LoadingState message="Finding the paints in your photo…" />
      </DetailScreen>
    );
  }

  const footer = analyzedPhoto ? (
    <ButtonRow>
      <Button label="New photo" variant="secondary" onPress={() => setOpenSheet('source')} />
      <Button
        label={`Save ${formatCount(selectedColors.length, 'paint')}`}
        isDisabled={selectedColors.length === 0}
        onPress={() => setOpenSheet('save')}
      />
    </ButtonRow>
  ) : (
    <ButtonRow>
      <Button label="Take photo" variant="secondary" onPress={takePhoto} />
      <Button label="Choose photo" onPress={choosePhoto} />
    </ButtonRow>
  );

  return (
    <DetailScreen title={TITLE} footer={footer}>
      <ScreenScrollView>
        {failure && <PhotoFailureNotice failure={failure} />}
        {analyzedPhoto ? (
          <PhotoPaints
            photo={analyzedPhoto.photo}
            colors={analyzedPhoto.analysis}
            selectedColors={selectedColors}
            onToggle={toggleColor}
          />
        ) : (
          <PhotoIntro />
        )}
      </ScreenScrollView>
      {openSheet === 'source' && <PhotoSourceSheet onSelect={pickPhoto} onClose={closeSheet} />}
      {openSheet === 'save' && (
        <SaveToPaletteSheet
          colorIds={selectedColors.map(({ id }) => id)}
          suggestedName="Photo palette"
          source="photo"
          onSaved={(paletteId) =>
            router.replace({ pathname: '/palette/[paletteId]', params: { paletteId } })
          }
          onClose={closeSheet}
        />
      )}
    </DetailScreen>
  );
}

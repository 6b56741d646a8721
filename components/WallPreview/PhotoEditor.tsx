import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card/Card';
import { overlayStyles } from '@/components/Scan/overlay-styles';
import { AppText } from '@/components/Text/AppText';
import { PaintLayerStack } from '@/components/WallPreview/PaintLayerStack';
import { PhotoCanvas } from '@/components/WallPreview/PhotoCanvas';
import { PhotoToolButton } from '@/components/WallPreview/PhotoToolButton';
import { COLORS, RADII, SPACING } from '@/constants/design';
import { MAX_WALL_COUNT } from '@/constants/wall-preview';
import type { AnalyzedPhoto } from '@/hooks/palettes/useAnalyzedPhoto';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { WallPainting } from '@/hooks/wall-preview/useWallPainting';
import type { PaintMaterial, PhotoAnalysis } from '@/types/wall-preview.types';
import type { AddWallRefusal } from '@/utils/wall-preview/add-wall';
import { describePainting } from '@/utils/wall-preview/describe-painting';

const HINT_BY_REFUSAL: Record<AddWallRefusal, string> = {
  'already-painted': 'That part is painted. Tap a bare wall.',
  'no-surface': 'No wall there. Tap a plain, open part of it.',
  'none-found': 'No bare wall found. Tap one to paint it.',
  'limit-reached': `A photo holds ${MAX_WALL_COUNT} areas. Undo to add more.`,
};

interface PhotoEditorProps extends AnalyzedPhoto<PhotoAnalysis> {
  readonly wallPainting: WallPainting;
  readonly material: PaintMaterial;
  readonly onReplacePhoto: () => void;
}

export function PhotoEditor({
  photo,
  analysis,
  wallPainting,
  material,
  onReplacePhoto,
}: PhotoEditorProps): ReactNode {
  const { painting, refusal, isPainting, isOriginalShown, paintWall, undoWall, toggleOriginal } =
    wallPainting;
  const description = describePainting(analysis.image, painting?.walls ?? []);
  const hint = getHint(wallPainting);
  useAnnouncement(refusal || isPainting ? hint : description);

  return (
    <View style={styles.editor}>
      <PhotoCanvas photo={photo} label={`Your photo. ${description}`} onTap={paintWall}>
        {painting && (
          <PaintLayerStack
            layerUris={painting.layerUris}
            material={material}
            isHidden={isOriginalShown}
          />
        )}
        {isPainting && (
          <View style={[styles.spinner, overlayStyles.surface]}>
            <ActivityIndicator aria-hidden color={COLORS.onDark} />
          </View>
        )}
      </PhotoCanvas>
      <AppText
        variant={painting && !refusal ? 'caption' : 'captionStrong'}
        color={refusal && !isPainting ? COLORS.warning : COLORS.textSecondary}
        isCentered
      >
        {hint}
      </AppText>
      <Card style={styles.toolbar}>
        <PhotoToolButton
          icon="color-wand-outline"
          label="Find wall"
          isDisabled={isPainting}
          onPress={paintWall}
        />
        <PhotoToolButton
          icon="arrow-undo-outline"
          label="Undo"
          isDisabled={isPainting || !painting}
          onPress={undoWall}
        />
        <PhotoToolButton
          icon="contrast-outline"
          label="Original"
          isDisabled={isPainting || !painting}
          isOn={isOriginalShown}
          onPress={toggleOriginal}
        />
        <PhotoToolButton
          icon="images-outline"
          label="New photo"
          isDisabled={isPainting}
          onPress={onReplacePhoto}
        />
      </Card>
    </View>
  );
}

function getHint({ painting, refusal, isPainting, isOriginalShown }: WallPainting): string {
  if (isPainting) return 'Painting…';
  if (refusal) return HINT_BY_REFUSAL[refusal];
  if (!painting) return 'Tap a wall to paint it.';
  if (isOriginalShown) return 'Your room as it is today.';
  return painting.walls.length === 1
    ? 'Tap more walls, or any spot we missed.'
    : 'Screens shift color. Check a real swatch.';
}

const styles = StyleSheet.create({
  editor: { flexGrow: 1, gap: SPACING.sm },
  spinner: { margin: 'auto', padding: SPACING.md, borderRadius: RADII.pill },
  toolbar: { flexDirection: 'row', padding: 3 },
});

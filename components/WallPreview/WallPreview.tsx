import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CircleButton } from '@/components/Button/CircleButton';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { ColorSwitcher } from '@/components/WallPreview/ColorSwitcher';
import { LiveStage } from '@/components/WallPreview/LiveStage';
import { PaintHeading } from '@/components/WallPreview/PaintHeading';
import { PhotoStage } from '@/components/WallPreview/PhotoStage';
import { SheenSelector } from '@/components/WallPreview/SheenSelector';
import { SPACING } from '@/constants/design';
import { DEFAULT_FINISH } from '@/constants/rooms';
import { WORKING_SIDE_PX } from '@/constants/wall-preview';
import { useAnalyzedPhoto } from '@/hooks/palettes/useAnalyzedPhoto';
import { useServices } from '@/hooks/useServices';
import { usePaintSelection } from '@/hooks/wall-preview/usePaintSelection';
import { useWallPainting } from '@/hooks/wall-preview/useWallPainting';
import type { CatalogColor } from '@/types/catalog.types';
import type { Room, Sheen } from '@/types/room.types';
import { analyzePhoto } from '@/utils/wall-preview/analyze-photo';
import { createPaintMaterial } from '@/utils/wall-preview/create-paint-material';

interface WallPreviewProps {
  readonly initialPaints: readonly CatalogColor[];
  readonly room: Room | null;
}

export function WallPreview({ initialPaints, room }: WallPreviewProps): ReactNode {
  const isLiveSupported = useServices().wallAr.isSupported();
  const [isLive, setIsLive] = useState(isLiveSupported);
  const [sheen, setSheen] = useState<Sheen>(room?.sheen ?? DEFAULT_FINISH.sheen);
  const selection = usePaintSelection(initialPaints);
  // Held here, so that the painted photo survives a switch to the live view.
  const photoPicker = useAnalyzedPhoto(WORKING_SIDE_PX, analyzePhoto);
  const wallPainting = useWallPainting(photoPicker.analyzedPhoto?.analysis ?? null);
  const material = createPaintMaterial(selection.paint.hex, sheen);

  const modeButton = isLiveSupported && (
    <CircleButton
      icon={isLive ? 'image-outline' : 'videocam-outline'}
      label={isLive ? 'Switch to photo' : 'Switch to AR'}
      onPress={() => setIsLive(!isLive)}
    />
  );
  const footer = (
    <>
      <PaintHeading paint={selection.paint} sheen={sheen} room={room} />
      <ColorSwitcher {...selection} />
      <SheenSelector hex={material.hex} sheen={sheen} onChange={setSheen} />
    </>
  );

  return (
    <DetailScreen
      title={isLive ? 'AR preview' : 'Wall preview'}
      action={modeButton}
      footer={footer}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.stage}>
        {isLive ? (
          <LiveStage material={material} onUsePhoto={() => setIsLive(false)} />
        ) : (
          <PhotoStage {...photoPicker} wallPainting={wallPainting} material={material} />
        )}
      </ScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});

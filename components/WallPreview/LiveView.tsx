import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { overlayStyles } from '@/components/Scan/overlay-styles';
import { OverlayPill } from '@/components/Scan/OverlayPill';
import { OverlayText } from '@/components/Scan/OverlayText';
import { COLORS, RADII, SPACING } from '@/constants/design';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useServices } from '@/hooks/useServices';
import type { PaintMaterial } from '@/types/wall-preview.types';
import { formatCount } from '@/utils/text/format-count';

interface LiveViewProps {
  readonly material: PaintMaterial;
  readonly onError: () => void;
  readonly onUsePhoto: () => void;
}

export function LiveView({ material, onError, onUsePhoto }: LiveViewProps): ReactNode {
  const { wallAr } = useServices();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [wallCount, setWallCount] = useState(0);
  const status =
    wallCount === 0 ? 'Looking for a wall…' : `${formatCount(wallCount, 'wall')} painted`;
  useAnnouncement(status);

  return (
    <View style={styles.frame}>
      <wallAr.View
        material={material}
        isActive={isFocused && isForeground}
        onWallCountChange={setWallCount}
        onError={onError}
      />
      <View style={styles.status}>
        <OverlayPill icon={wallCount === 0 ? 'scan-outline' : 'checkmark'} label={status} />
      </View>
      {wallCount === 0 && (
        <View style={[styles.guidance, overlayStyles.surface]}>
          <OverlayText variant="caption" style={styles.guidanceText}>
            Move your phone slowly past a corner or a picture.
          </OverlayText>
          <OverlayPill label="Use a photo" isHighlighted onPress={onUsePhoto} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 220,
    justifyContent: 'space-between',
    padding: 10,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: COLORS.text,
  },
  status: { alignSelf: 'center' },
  guidance: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  guidanceText: { flex: 1 },
});

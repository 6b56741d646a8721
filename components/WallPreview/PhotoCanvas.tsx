import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { COLORS, RADII } from '@/constants/design';
import type { Photo, Size } from '@/types/image.types';
import type { PhotoPoint } from '@/types/wall-preview.types';

const MAX_TAP_DISTANCE_PT = 12;

interface PhotoCanvasProps extends PropsWithChildren {
  readonly photo: Photo;
  readonly label: string;
  readonly onTap: (point: PhotoPoint) => void;
}

/** Fits the whole photo in the available space. `children` are drawn over it, at its size. */
export function PhotoCanvas({ photo, label, onTap, children }: PhotoCanvasProps): ReactNode {
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });
  const scale = Math.min(bounds.width / photo.width, bounds.height / photo.height);
  const width = Math.round(photo.width * scale);
  const height = Math.round(photo.height * scale);
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE_PT)
    .onStart(({ x, y }) => onTap({ x: x / width, y: y / height }));

  return (
    <View style={styles.bounds} onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}>
      <GestureDetector gesture={tapGesture}>
        <View
          accessible
          accessibilityIgnoresInvertColors
          role="img"
          aria-label={label}
          style={[styles.photo, { width, height }]}
        >
          <Image source={{ uri: photo.uri }} resizeMode="stretch" style={StyleSheet.absoluteFill} />
          {children}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { flexGrow: 1, minHeight: 190, alignItems: 'center', justifyContent: 'center' },
  // Absolute, so that the photo's size never feeds back into the measured bounds.
  photo: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: COLORS.track,
  },
});

import type { PropsWithChildren, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '@/constants/design';
import { useLogoUri } from '@/hooks/projects/useLogoUri';

interface ClientLogoProps extends PropsWithChildren {
  readonly fileName: string | undefined;
  readonly size: number;
}

/** A square tile with the logo, or with `children` if there is none. */
export function ClientLogo({ fileName, size, children }: ClientLogoProps): ReactNode {
  const uri = useLogoUri(fileName);
  return (
    <View style={[styles.tile, uri !== null && styles.filled, { width: size, height: size }]}>
      {uri ? (
        <Image
          accessibilityIgnoresInvertColors
          aria-label="Client logo"
          source={{ uri }}
          resizeMode="contain"
          style={styles.image}
        />
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.swatch,
    backgroundColor: COLORS.accentTint,
  },
  filled: { borderWidth: 1, borderColor: COLORS.border, backgroundColor: COLORS.card },
  image: { width: '100%', height: '100%' },
});

import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Swatch } from '@/components/Paint/Swatch';
import { AppText } from '@/components/Text/AppText';
import { COLORS, FLOATING_SHADOW, RADII, SPACING } from '@/constants/design';
import { useLogoUri } from '@/hooks/projects/useLogoUri';
import { useCatalog } from '@/hooks/useCatalog';
import type { SpecContent } from '@/types/spec.types';
import { listColorHexes } from '@/utils/palettes/list-color-hexes';

const MAX_SWATCH_COUNT = 5;

interface PagePreviewProps {
  readonly content: SpecContent;
  readonly studioName: string;
}

/** A simplified drawing of the top of the first page. */
export function PagePreview({ content, studioName }: PagePreviewProps): ReactNode {
  const { project, palettes, rooms } = content;
  const logoUri = useLogoUri(project.clientLogoUri);
  const colorIds = palettes[0]?.colorIds ?? rooms.flatMap(({ colorId }) => colorId ?? []);
  const hexes = listColorHexes(useCatalog(), colorIds, MAX_SWATCH_COUNT);
  return (
    <View accessible style={styles.backdrop}>
      <View style={styles.page}>
        <View style={styles.masthead}>
          <AppText variant="tab" numberOfLines={1}>
            {studioName || 'Paint specification'}
          </AppText>
        </View>
        <View style={styles.titleRow}>
          <View style={styles.title}>
            <AppText variant="headline" numberOfLines={3}>
              {project.name}
            </AppText>
            {!!project.clientName && (
              <AppText variant="caption" color={COLORS.textSecondary} numberOfLines={2}>
                Prepared for {project.clientName}
              </AppText>
            )}
          </View>
          {logoUri !== null && (
            <Image
              accessibilityIgnoresInvertColors
              aria-label="Client logo"
              source={{ uri: logoUri }}
              resizeMode="contain"
              style={styles.logo}
            />
          )}
        </View>
        <View style={styles.paints}>
          {hexes.map((hex, index) => (
            <View key={index} style={styles.paint}>
              <Swatch hex={hex} style={styles.swatch} />
              <View style={styles.nameLine} />
              <View style={styles.codeLine} />
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    overflow: 'hidden',
    paddingTop: SPACING.xl,
    paddingHorizontal: '8%',
    borderRadius: RADII.card,
    backgroundColor: COLORS.borderStrong,
  },
  page: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    backgroundColor: COLORS.card,
    boxShadow: FLOATING_SHADOW,
  },
  masthead: { paddingBottom: 6, borderBottomWidth: 1, borderBottomColor: COLORS.text },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  logo: { width: 56, height: 44 },
  paints: { flexDirection: 'row', gap: 6 },
  paint: { flex: 1, maxWidth: '19%', gap: SPACING.xs },
  swatch: { aspectRatio: 1.15, borderRadius: 0, marginBottom: 2 },
  nameLine: { width: '80%', height: 3, backgroundColor: COLORS.borderStrong },
  codeLine: { width: '55%', height: 3, backgroundColor: COLORS.border },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Card } from '@/components/Card/Card';
import { Swatch } from '@/components/Paint/Swatch';
import { AppText } from '@/components/Text/AppText';
import { COLORS, RADII, SPACING } from '@/constants/design';
import { LANDSCAPE_COLORS } from '@/constants/photo-illustration';

/** Shows what the screen does before there is a photo: a drawn landscape above its five colors. */
export function PhotoIntro(): ReactNode {
  return (
    <View style={styles.intro}>
      <Card style={styles.card}>
        <View aria-hidden style={styles.picture}>
          <Svg
            width="100%"
            height="100%"
            viewBox="0 0 240 160"
            preserveAspectRatio="xMidYMid slice"
          >
            <Rect width={240} height={160} fill={LANDSCAPE_COLORS.sky} />
            <Circle cx={66} cy={50} r={22} fill={LANDSCAPE_COLORS.sun} />
            <Path
              d="M84 124 120 88 127 56H166L171 72H196L203 92 240 108V160H84Z"
              fill={LANDSCAPE_COLORS.mesa}
            />
            <Path
              d="M0 96C44 82 84 104 128 118S206 126 240 122V160H0Z"
              fill={LANDSCAPE_COLORS.hill}
            />
            <Path
              d="M0 148C56 154 104 146 148 136S214 128 240 134V160H0Z"
              fill={LANDSCAPE_COLORS.ridge}
            />
          </Svg>
        </View>
        <View style={styles.swatches}>
          {Object.values(LANDSCAPE_COLORS).map((hex) => (
            <Swatch key={hex} hex={hex} style={styles.swatch} />
          ))}
        </View>
      </Card>
      <AppText role="heading" variant="title" isCentered>
        Five paints from any picture
      </AppText>
      <AppText color={COLORS.textSecondary} isCentered style={styles.message}>
        Try a room, a rug or a view you love. The photo stays on your phone.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6 },
  card: { width: '76%', maxWidth: 320, gap: SPACING.sm, padding: 10, marginBottom: SPACING.lg },
  picture: { aspectRatio: 3 / 2, overflow: 'hidden', borderRadius: RADII.swatch },
  swatches: { flexDirection: 'row', gap: 6 },
  swatch: { flex: 1, aspectRatio: 1 },
  message: { maxWidth: 300 },
});

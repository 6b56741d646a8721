import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '@/components/List/RowGroup';
import { FigurePair } from '@/components/Paint/FigurePair';
import { PaintRow } from '@/components/Paint/PaintRow';
import { AppText } from '@/components/Text/AppText';
import { COLORS } from '@/constants/design';
import { openColorScreen } from '@/hooks/open-color-screen';
import type { ColorMatch } from '@/types/catalog.types';
import { describeDeltaE, formatDeltaE } from '@/utils/color/describe-delta-e';

interface MatchListProps {
  /** Nearest first. */
  readonly matches: readonly ColorMatch[];
  /** Passed on as a route parameter, so that the order form can show the badges of the scan. */
  readonly scanId?: string;
}

/** Matches grouped under the plain words for their ΔE. */
export function MatchList({ matches, scanId }: MatchListProps): ReactNode {
  const headings = matches.map(({ deltaE }) => describeDeltaE(deltaE));
  return (
    <RowGroup>
      {matches.map(({ color, deltaE }, index) => (
        <View key={color.id}>
          {headings[index] !== headings[index - 1] && (
            <AppText
              role="heading"
              variant="captionStrong"
              color={COLORS.accent}
              style={styles.heading}
            >
              {headings[index]}
            </AppText>
          )}
          <PaintRow
            color={color}
            trailing={<FigurePair figure={formatDeltaE(deltaE)} caption={`LRV ${color.lrv}`} />}
            onPress={() => openColorScreen(color.id, scanId)}
          />
        </View>
      ))}
      <AppText variant="caption" color={COLORS.textSecondary} style={styles.legend}>
        A lower ΔE is a closer color. LRV is an estimate of the light a paint reflects, out of 100.
      </AppText>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 10, paddingHorizontal: 14, marginBottom: -2 },
  legend: { paddingVertical: 10, paddingHorizontal: 14 },
});

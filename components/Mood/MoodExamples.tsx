import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Card } from '@/components/Card/Card';
import { RoomIllustration } from '@/components/Mood/RoomIllustration';
import { AppText } from '@/components/Text/AppText';
import { SPACING } from '@/constants/design';
import { EXAMPLE_PHRASES } from '@/constants/mood/mood-suggestions';
import { convertLabToHex } from '@/utils/color/convert-hex';
import { composeMoodSchemes } from '@/utils/mood/compose-mood-schemes';
import { listSchemeLabs } from '@/utils/mood/list-scheme-labs';

function MoodPicture({ phrase }: { readonly phrase: string }): ReactNode {
  const [scheme] = composeMoodSchemes(phrase, 1);
  return <RoomIllustration hexes={listSchemeLabs(scheme).map(convertLabToHex)} />;
}

/** A grid of phrases, each drawn as the first room that it finds. */
export function MoodExamples({
  onSelect,
}: {
  readonly onSelect: (phrase: string) => void;
}): ReactNode {
  return (
    <View style={styles.grid}>
      {EXAMPLE_PHRASES.map((phrase) => (
        <Touchable key={phrase} onPress={() => onSelect(phrase)} style={styles.cell}>
          <Card style={styles.card}>
            <MoodPicture phrase={phrase} />
            <AppText variant="captionStrong" style={styles.phrase}>
              {phrase}
            </AppText>
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexBasis: '40%', flexGrow: 1 },
  card: { flexGrow: 1 },
  phrase: { padding: SPACING.md },
});

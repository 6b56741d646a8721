import { useDeferredValue, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SearchField } from '@/components/Form/SearchField';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { MoodResults } from '@/components/Mood/MoodResults';
import { SPACING } from '@/constants/design';

export function MoodScreen({ initialPhrase }: { readonly initialPhrase: string }): ReactNode {
  const [phrase, setPhrase] = useState(initialPhrase);
  const deferredPhrase = useDeferredValue(phrase.trim());

  const selectPhrase = (suggestion: string): void => {
    Keyboard.dismiss();
    setPhrase(suggestion);
  };

  return (
    <DetailScreen title="Mood search">
      <View style={styles.field}>
        <SearchField
          autoFocus={initialPhrase === ''}
          autoCorrect
          label="Describe a mood"
          value={phrase}
          onChangeText={setPhrase}
        />
      </View>
      <MoodResults phrase={deferredPhrase} onSelectPhrase={selectPhrase} />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip/Chip';
import { AppText } from '@/components/Text/AppText';
import { COLORS } from '@/constants/design';

interface ChoiceControlProps<Value> {
  readonly label: string;
  /** Each option's value, by its label. */
  readonly options: Readonly<Record<string, NoInfer<Value>>>;
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

export function ChoiceControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceControlProps<Value>): ReactNode {
  return (
    <View>
      <AppText variant="captionStrong" color={COLORS.textSecondary}>
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {Object.entries(options).map(([optionLabel, optionValue]) => (
          <Chip
            key={optionLabel}
            label={optionLabel}
            isSelected={optionValue === value}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});

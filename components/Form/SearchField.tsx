import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Touchable } from '@/components/Button/Touchable';
import { Icon } from '@/components/Icon/Icon';
import { COLORS, FONTS, MAX_FONT_SCALES, MIN_TARGET_PT, RADII, SPACING } from '@/constants/design';
import { MAX_QUERY_LENGTH } from '@/constants/search';

interface SearchFieldProps extends TextInputProps {
  readonly label: string;
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color={COLORS.textSecondary} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={COLORS.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALES.body}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <Touchable
          aria-label="Clear search"
          onPress={() => inputProps.onChangeText('')}
          style={styles.clear}
        >
          <Icon name="close-circle" size={18} color={COLORS.textSecondary} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: COLORS.border,
    backgroundColor: COLORS.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_PT,
    paddingHorizontal: SPACING.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: COLORS.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  clear: {
    width: MIN_TARGET_PT,
    height: MIN_TARGET_PT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

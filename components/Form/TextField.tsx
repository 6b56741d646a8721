import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { AppText } from '@/components/Text/AppText';
import { COLORS, FONTS, MAX_FONT_SCALES, RADII, SPACING } from '@/constants/design';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export interface InputProps extends TextInputProps {
  readonly ref?: Ref<TextInput>;
}

export interface TextFieldProps extends InputProps {
  readonly label: string;
  readonly errorMessage?: string;
  readonly hint?: string;
  /** Replaces the plain `TextInput`, for example with a masked one. */
  readonly renderInput?: (inputProps: InputProps) => ReactNode;
}

function renderTextInput(inputProps: InputProps): ReactNode {
  return <TextInput {...inputProps} />;
}

export function TextField({
  label,
  errorMessage,
  hint,
  renderInput = renderTextInput,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage ?? null);
  const message = errorMessage ?? hint;
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong" color={COLORS.textSecondary}>
        {label}
      </AppText>
      {renderInput({
        'aria-label': label,
        accessibilityHint: message,
        maxFontSizeMultiplier: MAX_FONT_SCALES.body,
        placeholderTextColor: COLORS.placeholder,
        style: [styles.input, isFocused && styles.focused, !!errorMessage && styles.invalid],
        onFocus: (event) => {
          setIsFocused(true);
          onFocus?.(event);
        },
        onBlur: (event) => {
          setIsFocused(false);
          onBlur?.(event);
        },
        ...inputProps,
      })}
      {!!message && (
        <AppText
          role={errorMessage ? 'alert' : undefined}
          variant="caption"
          color={errorMessage ? COLORS.danger : COLORS.textSecondary}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: COLORS.card,
    color: COLORS.text,
    fontFamily: FONTS.regular,
    fontSize: 17,
  },
  focused: { borderColor: COLORS.accent, outlineWidth: 1, outlineColor: COLORS.accent },
  invalid: { borderColor: COLORS.danger, outlineColor: COLORS.danger },
});

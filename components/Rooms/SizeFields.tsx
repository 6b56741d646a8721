import type { ReactNode } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import {
  Platform,
  StyleSheet,
  View,
  type KeyboardTypeOptions,
  type TextInputProps,
} from 'react-native';
import { FormTextField } from '@/components/Form/FormTextField';
import type { TextFieldProps } from '@/components/Form/TextField';
import { SPACING } from '@/constants/design';
import type { SurfaceSize } from '@/types/room.types';
import type { UnitSystem } from '@/types/settings.types';
import type { SurfaceFormValues } from '@/utils/rooms/create-surface-form-schema';
import { formatLength } from '@/utils/rooms/format-length';
import { parseLength } from '@/utils/rooms/parse-length';

const LENGTH_INPUT_PROPS: TextInputProps = {
  // A number pad has no foot or inch mark, slash or letters. These keyboards open with digits showing.
  keyboardType: Platform.select<KeyboardTypeOptions>({
    ios: 'numbers-and-punctuation',
    android: 'visible-password',
  }),
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  submitBehavior: 'submit',
};

const EXAMPLE_HINTS = { metric: 'Like 2.5 or 250 cm', imperial: 'Like 8′ 6″ or 8.5' };

interface SizeFieldsProps {
  readonly form: UseFormReturn<SurfaceFormValues, unknown, SurfaceSize>;
  readonly unitSystem: UnitSystem;
  readonly hasAutoFocus?: boolean;
  readonly onSubmit: () => void;
}

/** Width and height, each echoing the length that its text was read as. */
export function SizeFields({
  form,
  unitSystem,
  hasAutoFocus = false,
  onSubmit,
}: SizeFieldsProps): ReactNode {
  const values = useWatch({ control: form.control });
  const { dirtyFields } = useFormState({ control: form.control });
  const getFieldProps = (text = '', isDirty = false): Omit<TextFieldProps, 'label'> => {
    const lengthM = parseLength(text, unitSystem);
    return {
      ...LENGTH_INPUT_PROPS,
      hint: lengthM === null ? EXAMPLE_HINTS[unitSystem] : `= ${formatLength(lengthM, unitSystem)}`,
      // Typing replaces a prefilled size, but continues the user's own text, as when adding a unit.
      selectTextOnFocus: text !== '' && !isDirty,
    };
  };
  return (
    <View style={styles.row}>
      <View style={styles.cell}>
        <FormTextField
          {...getFieldProps(values.width, dirtyFields.width)}
          control={form.control}
          name="width"
          label="Width"

          autoFocus={hasAutoFocus}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('height')}
        />
      </View>
      <View style={styles.cell}>
        <FormTextField
          {...getFieldProps(values.height, dirtyFields.height)}
          control={form.control}
          name="height"
          label="Height"

          enterKeyHint="done"
          onSubmitEditing={() => onSubmit()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  cell: { flex: 1 },
});

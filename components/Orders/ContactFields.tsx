import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import MaskInput from 'react-native-mask-input';
import { FormTextField } from '@/components/Form/FormTextField';
import type { InputProps, TextFieldProps } from '@/components/Form/TextField';
import { SPACING } from '@/constants/design';
import type { OrderContact } from '@/types/order-api.types';

type FieldName = keyof OrderContact;

/** The library's own `Masks.ZIP_CODE` is Brazilian. */
const US_ZIP_CODE_MASK = [/\d/, /\d/, /\d/, /\d/, /\d/, '-', /\d/, /\d/, /\d/, /\d/];

/** Above every field's limit, so that long text gets its message and is never cut to fit. */
const MAX_INPUT_LENGTH = 500;

function renderZipCodeInput(inputProps: InputProps): ReactNode {
  return <MaskInput placeholder="" mask={US_ZIP_CODE_MASK} {...inputProps} />;
}

/** iOS reads `textContentType`. The `autoComplete` values for city and state exist only on Android. */
const FIELD_PROPS: Record<FieldName, TextFieldProps> = {
  name: { label: 'Full name', autoComplete: 'name', textContentType: 'name' },
  line1: {
    label: 'Street address',
    placeholder: 'Number, street and unit',
    autoComplete: 'street-address',
    textContentType: 'fullStreetAddress',
  },
  city: {
    label: 'City',
    autoComplete: Platform.select({ android: 'postal-address-locality' }),
    textContentType: 'addressCity',
  },
  region: {
    label: 'State',
    autoCapitalize: 'characters',
    autoComplete: Platform.select({ android: 'postal-address-region' }),
    textContentType: 'addressState',
  },
  postal: {
    label: 'ZIP code',
    inputMode: 'numeric',
    autoComplete: 'postal-code',
    textContentType: 'postalCode',
    renderInput: renderZipCodeInput,
  },
  email: {
    label: 'E-mail',
    inputMode: 'email',
    autoCapitalize: 'none',
    autoComplete: 'email',
    textContentType: 'emailAddress',
  },
};

export function ContactFields({ form }: { readonly form: UseFormReturn<OrderContact> }): ReactNode {
  // The last field's key only closes the keyboard, because nothing but Pay may start a payment.
  const renderField = (name: FieldName, nextName?: FieldName): ReactNode => (
    <FormTextField
      control={form.control}
      name={name}
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={MAX_INPUT_LENGTH}
      enterKeyHint={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={nextName && (() => form.setFocus(nextName))}
      {...FIELD_PROPS[name]}
    />
  );

  return (
    <View style={styles.fields}>
      {renderField('name', 'line1')}
      {renderField('line1', 'city')}
      {renderField('city', 'region')}
      <View style={styles.row}>
        <View style={styles.region}>{renderField('region', 'postal')}</View>
        <View style={styles.postal}>{renderField('postal', 'email')}</View>
      </View>
      {renderField('email')}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  region: { flex: 4 },
  postal: { flex: 5 },
});

import { z } from 'zod';
import { CONTACT_MAX_LENGTHS } from '@/constants/sample-order';
import type { OrderContact } from '@/types/order-api.types';
import { parseUsRegion } from '@/utils/orders/parse-us-region';
import { parseZipCode } from '@/utils/orders/parse-zip-code';

/** Zero-width spaces and direction marks come with pasted text, and the user cannot see them. */
const INVISIBLE_MARK_PATTERN = /[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;

/** Excludes control characters, line separators and unpaired surrogates. */
const PRINTABLE_TEXT_PATTERN = /^[^\u0000-\u001F\u007F-\u009F\u2028\u2029\uD800-\uDFFF]*$/u;

function createRequiredSchema(missingMessage: string): z.ZodString {
  return z
    .string(missingMessage)
    .overwrite((text) => text.replace(INVISIBLE_MARK_PATTERN, '').trim())
    .min(1, missingMessage);
}

function createTextSchema(missingMessage: string, maxLength: number): z.ZodString {
  return createRequiredSchema(missingMessage)
    .max(maxLength, `Use ${maxLength} characters or fewer.`)
    .regex(PRINTABLE_TEXT_PATTERN, 'Retype this without line breaks or hidden characters.');
}

export const contactSchema = z.object({
  name: createTextSchema('Enter your name.', CONTACT_MAX_LENGTHS.name),
  line1: createTextSchema('Enter your street address.', CONTACT_MAX_LENGTHS.line1),
  city: createTextSchema('Enter your city.', CONTACT_MAX_LENGTHS.city),
  region: createRequiredSchema('Enter your state.')
    .transform(parseUsRegion)
    .pipe(z.string('Enter a US state, like CA.')),
  postal: createRequiredSchema('Enter your ZIP code.')
    .transform(parseZipCode)
    .pipe(z.string('Enter a 5- or 9-digit ZIP code.')),
  email: createTextSchema('Enter your e-mail address.', CONTACT_MAX_LENGTHS.email).pipe(
    z.email('Enter an e-mail address like name@example.com.'),
  ),
}) satisfies z.ZodType<OrderContact, OrderContact>;

import { z } from 'zod';

const MAX_NAME_LENGTH = 60;

/** A record id or a catalog color id. It is safe in a storage key, a file name and a route. */
export const idSchema = z.string().regex(/^[\w-]{1,80}$/);

export const timestampSchema = z.iso.datetime();

/** A name that the user may leave empty. Whitespace is collapsed, and length is in code points. */
export const optionalNameSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim())
  .refine(
    (text) => [...text].length <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  );

/** The name of a palette, project or room, for its form and its stored record alike. */
export const nameSchema = optionalNameSchema.min(1, 'Enter a name.');

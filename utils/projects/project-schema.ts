import { z } from 'zod';
import {
  idSchema,
  nameSchema,
  optionalNameSchema,
  timestampSchema,
} from '@/utils/records/field-schemas';

/** Can name neither a file outside the document directory nor another kind of file inside it. */
const logoFileNameSchema = z.string().regex(/^logo-[\w-]{1,80}\.png$/);

export const projectSchema = z.object({
  id: idSchema,
  name: nameSchema,
  clientName: optionalNameSchema.optional(),
  clientLogoUri: logoFileNameSchema.optional(),
  createdAt: timestampSchema,
});

export const projectFormSchema = z.object({
  name: nameSchema,
  clientName: optionalNameSchema.transform((clientName) => clientName || undefined),
});

export type ProjectFields = z.output<typeof projectFormSchema>;

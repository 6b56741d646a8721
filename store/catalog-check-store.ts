import { z } from 'zod';
import { createValueStore } from '@/store/create-value-store';
import { timestampSchema } from '@/utils/records/field-schemas';

const catalogCheckSchema = z.object({
  checkedAt: timestampSchema,
  etag: z.string().nullable(),
  /** The revision in use after the check. `etag` applies only while that one is still in use. */
  revision: z.int(),
});

/** The last successful `GET /catalog`; null before the first. */
export const catalogCheckStore = createValueStore('catalog-check', catalogCheckSchema.nullable(), {
  initialValue: null,
});

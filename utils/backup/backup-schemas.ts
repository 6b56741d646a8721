import { z, type ZodType } from 'zod';
import { BACKUP_FORMAT, BACKUP_VERSION } from '@/constants/backup';
import { MAX_LIKED_COLOR_COUNT } from '@/constants/palettes';
import type { BackupRecordByCollection, CollectionName } from '@/types/backup.types';
import { isLogoPng } from '@/utils/backup/is-logo-png';
import { paletteSchema } from '@/utils/palettes/palette-schema';
import { projectSchema } from '@/utils/projects/project-schema';
import { idSchema, optionalNameSchema, timestampSchema } from '@/utils/records/field-schemas';
import { reminderSchema } from '@/utils/reminders/reminder-schema';
import { roomSchema } from '@/utils/rooms/room-schema';
import { scanSchema } from '@/utils/scan/scan-schema';

/** Any RFC 3339 time, as some JSON tools rewrite it, converted to the stored form in UTC. */
const instantSchema = z
  .string()
  .overwrite((text) => text.replace(' ', 'T'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => new Date(text).toJSON())
  .pipe(timestampSchema);

/** Export and import both parse with these, which strips every field that they do not name. */
export const RECORD_SCHEMAS: {
  readonly [Name in CollectionName]: ZodType<BackupRecordByCollection[Name]>;
} = {
  projects: projectSchema
    .omit({ clientLogoUri: true })
    .extend({ createdAt: instantSchema, logoPngBase64: z.string().refine(isLogoPng).optional() }),
  palettes: paletteSchema.extend({ createdAt: instantSchema, updatedAt: instantSchema }),
  rooms: roomSchema.extend({ createdAt: instantSchema }),
  reminders: reminderSchema.omit({ calendarEventId: true }).extend({ createdAt: instantSchema }),
  scans: scanSchema
    .omit({ usedFreeQuota: true, isImported: true })
    .extend({ createdAt: instantSchema }),
};

/** The two fields that every version of the format keeps. */
export const signatureSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.unknown().optional(),
});

/** Every field of a file except its record collections. */
export const headerSchema = signatureSchema.extend({
  version: z.literal(BACKUP_VERSION),
  exportedAt: instantSchema,
  partNumber: z.int().positive(),
  partCount: z.int().positive(),
  settings: z.object({
    unitSystem: z.enum(['metric', 'imperial']).nullable(),
    studioName: optionalNameSchema,
  }),
  // `z.array().max()` would validate every element before it checks the length.
  likedColorIds: z
    .custom((value) => Array.isArray(value) && value.length <= MAX_LIKED_COLOR_COUNT)
    .pipe(z.array(idSchema)),
});

export const BACKUP_FORMAT = 'swatchlight-backup';
export const BACKUP_VERSION = 1;

export const COLLECTION_NAMES = ['projects', 'palettes', 'rooms', 'reminders', 'scans'] as const;

export const NOUN_BY_COLLECTION = {
  projects: 'project',
  palettes: 'palette',
  rooms: 'room',
  reminders: 'reminder',
  scans: 'scan',
} as const;

// Export starts another file at either of these limits.
export const MAX_PART_CHARACTER_COUNT = 16_000_000;
export const MAX_PART_RECORD_COUNT = 10_000;

// Import accepts more than export writes, which leaves room for a reformatted file.
export const MAX_FILE_SIZE_BYTES = 50_000_000;
export const MAX_VALUE_COUNT = 3_000_000;
export const MAX_RECORD_VALUE_COUNT = 5000;
export const MAX_NESTING_DEPTH = 16;

// The app stores logos of 512 px a side: at most 2.8 million base64 characters at 16 bits a channel.
export const MAX_LOGO_CHARACTER_COUNT = 3_000_000;
export const MAX_IMPORTED_LOGO_SIDE_PX = 2048;

import type { Palette } from '@/types/palette.types';
import type { Project } from '@/types/project.types';
import type { Reminder } from '@/types/reminder.types';
import type { Room } from '@/types/room.types';
import type { Scan } from '@/types/scan.types';
import type { Settings } from '@/types/settings.types';

/** The stored records without the fields that belong to one device. */
export interface BackupRecordByCollection {
  readonly projects: Omit<Project, 'clientLogoUri'> & { readonly logoPngBase64?: string };
  readonly palettes: Palette;
  readonly rooms: Room;
  readonly reminders: Omit<Reminder, 'calendarEventId'>;
  readonly scans: Omit<Scan, 'usedFreeQuota' | 'isImported'>;
}

export type CollectionName = keyof BackupRecordByCollection;

export type BackupCollections = {
  readonly [Name in CollectionName]: readonly BackupRecordByCollection[Name][];
};

export interface Backup extends BackupCollections {
  readonly exportedAt: string;
  readonly settings: Pick<Settings, 'unitSystem' | 'studioName'>;
  readonly likedColorIds: readonly string[];
}

/** One file of a backup. Each can be imported without the others, in any order. */
export interface BackupFile extends Backup {
  /** Starts at 1. */
  readonly partNumber: number;
  readonly partCount: number;
}

export type BackupRejectionReason =
  | 'empty'
  | 'unreadable'
  | 'foreign'
  | 'truncated'
  | 'damaged'
  | 'too-large'
  | 'too-deep'
  | 'newer-version';

export interface BackupRejection {
  readonly status: 'rejected';
  readonly reason: BackupRejectionReason;
  /** The location of the first invalid value, such as `['palettes', 2, 'name']`. */
  readonly path?: readonly PropertyKey[];
}

export interface ImportSummary {
  readonly addedCounts: Readonly<Record<CollectionName, number>>;
  readonly addedLikeCount: number;
  readonly hasAddedStudioName: boolean;
  readonly hasAddedUnitSystem: boolean;
  /** Records that a newer version from the file replaced. */
  readonly replacedCount: number;
  /** One label for each record that differs from the file's version and was left as it is. */
  readonly keptLabels: readonly string[];
}

export interface CompletedImport extends Pick<
  BackupFile,
  'exportedAt' | 'partNumber' | 'partCount'
> {
  readonly status: 'imported';
  readonly summary: ImportSummary;
}

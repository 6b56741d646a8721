import { settingsStore } from '@/store/settings-store';
import { tasteStore } from '@/store/taste-store';
import type { Backup, ImportSummary } from '@/types/backup.types';
import type { TasteProfile } from '@/types/palette.types';
import { appendLikedColors } from '@/utils/palettes/append-liked-colors';

/** Adds the file's likes as the oldest, so none of the device's is evicted. Resolves to their count. */
export async function mergeLikes(likedColorIds: readonly string[]): Promise<number> {
  const prependLikes = (taste: TasteProfile): TasteProfile =>
    appendLikedColors({ likedColorIds: [...new Set(likedColorIds)] }, taste.likedColorIds);
  const taste = tasteStore.getValue();
  const addedCount = prependLikes(taste).likedColorIds.length - taste.likedColorIds.length;
  if (addedCount > 0) await tasteStore.updateValue(prependLikes);
  return addedCount;
}

/** Fills in only the settings that the user has not chosen on this device. */
export async function mergeSettings(
  imported: Backup['settings'],
): Promise<Pick<ImportSummary, 'hasAddedStudioName' | 'hasAddedUnitSystem'>> {
  const { studioName, unitSystem } = settingsStore.getValue();
  const hasAddedStudioName = studioName === '' && imported.studioName !== '';
  const hasAddedUnitSystem = unitSystem === null && imported.unitSystem !== null;
  if (hasAddedStudioName || hasAddedUnitSystem) {
    await settingsStore.updateValue((settings) => ({
      ...settings,
      studioName: settings.studioName || imported.studioName,
      unitSystem: settings.unitSystem ?? imported.unitSystem,
    }));
  }
  return { hasAddedStudioName, hasAddedUnitSystem };
}

import { COLLECTION_NAMES, NOUN_BY_COLLECTION } from '@/constants/backup';
import type { ImportSummary } from '@/types/backup.types';
import { formatCount } from '@/utils/text/format-count';

/** One line for each kind of change. The list is empty if the import changed nothing. */
export function listImportChanges(summary: ImportSummary): string[] {
  const { addedCounts, addedLikeCount, replacedCount } = summary;
  return [
    ...COLLECTION_NAMES.map(
      (name) =>
        addedCounts[name] > 0 &&
        `${formatCount(addedCounts[name], NOUN_BY_COLLECTION[name])} added`,
    ),
    addedLikeCount > 0 && `${formatCount(addedLikeCount, 'liked color')} added`,
    summary.hasAddedStudioName && 'Studio name restored',
    summary.hasAddedUnitSystem && 'Units restored',
    replacedCount > 0 && `${formatCount(replacedCount, 'item')} updated`,
  ].filter((line) => line !== false);
}

import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button/Button';
import { Notice } from '@/components/Feedback/Notice';
import { Icon } from '@/components/Icon/Icon';
import { IconSheet } from '@/components/Sheet/IconSheet';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING } from '@/constants/design';
import type { CompletedImport } from '@/types/backup.types';
import { formatLabelList } from '@/utils/backup/format-label-list';
import { listImportChanges } from '@/utils/backup/list-import-changes';

interface ImportSummarySheetProps {
  readonly result: CompletedImport;
  readonly onClose: () => void;
}

export function ImportSummarySheet({ result, onClose }: ImportSummarySheetProps): ReactNode {
  const { summary, exportedAt, partNumber, partCount } = result;
  const changes = listImportChanges(summary);
  return (
    <IconSheet
      title={changes.length > 0 ? 'Backup imported' : 'Nothing new to add'}
      subtitle={`From ${format(exportedAt, 'MMM d, yyyy')}`}
      icon="checkmark"
      tone="success"
      onClose={onClose}
    >
      <View style={styles.changes}>
        {changes.length === 0 && <AppText>This phone already has every item in the file.</AppText>}
        {changes.map((change) => (
          <View key={change} style={styles.change}>
            <Icon name="checkmark" color={COLORS.success} />
            <AppText style={styles.text}>{change}</AppText>
          </View>
        ))}
      </View>
      {partCount > 1 && (
        <Notice
          tone="warning"
          icon="documents-outline"
          message={`This is file ${partNumber} of ${partCount}. Import each one, in any order.`}
        />
      )}
      {summary.keptLabels.length > 0 && (
        <Notice
          tone="accent"
          title="We kept this phone’s version"
          message={`The backup differs for ${formatLabelList(summary.keptLabels)}. To use its version of an item, delete yours and import again.`}
        />
      )}
      {summary.addedCounts.reminders > 0 && (
        <Notice
          tone="accent"
          icon="calendar-outline"
          message="Calendar events aren’t in a backup. Open Reminders to add them on this phone."
        />
      )}
      <Button label="Done" onPress={onClose} />
    </IconSheet>
  );
}

const styles = StyleSheet.create({
  changes: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  change: { flexDirection: 'row', gap: 10, paddingHorizontal: 14 },
  text: { flex: 1 },
});

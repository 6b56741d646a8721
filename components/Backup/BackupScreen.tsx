import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackupIllustration } from '@/components/Backup/BackupIllustration';
import { ImportSummarySheet } from '@/components/Backup/ImportSummarySheet';
import { LibrarySummary } from '@/components/Backup/LibrarySummary';
import { RejectionSheet } from '@/components/Backup/RejectionSheet';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import { Card } from '@/components/Card/Card';
import { Notice } from '@/components/Feedback/Notice';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING } from '@/constants/design';
import { exportBackup } from '@/hooks/backup/export-backup';
import { useImportBackup } from '@/hooks/backup/useImportBackup';
import { useLibraryCounts } from '@/hooks/backup/useLibraryCounts';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

export function BackupScreen(): ReactNode {
  const services = useServices();
  const counts = useLibraryCounts();
  const { isImporting, outcome, startImport, clearOutcome } = useImportBackup();
  const { isRunning: isExporting, runAction } = useAction();
  const hasRecords = Object.values(counts).some((count) => count > 0);

  const startExport = (): Promise<boolean> =>
    runAction(() => exportBackup(services), {
      failureMessage: 'We couldn’t create the backup. Free up some space and try again.',
    });

  const footer = (
    <ButtonRow>
      <Button
        label="Import backup"
        variant={hasRecords ? 'secondary' : 'primary'}
        isLoading={isImporting}
        isDisabled={isExporting}
        onPress={startImport}
      />
      {hasRecords && (
        <Button
          label="Export backup"
          isLoading={isExporting}
          isDisabled={isImporting}
          onPress={startExport}
        />
      )}
    </ButtonRow>
  );

  return (
    <DetailScreen title="Backup" footer={footer}>
      <ScreenScrollView tabIndex={0}>
        <Card>
          <BackupIllustration />
          <View style={styles.intro}>
            <AppText role="heading" variant="title">
              {hasRecords ? 'Keep your work safe' : 'Nothing to back up yet'}
            </AppText>
            <AppText color={COLORS.textSecondary}>
              {hasRecords
                ? 'It lives only on this phone. Export a file and save it somewhere else, like your cloud drive.'
                : 'Once you save a scan, palette or room, you can export it here. Moving from another phone? Import its backup.'}
            </AppText>
          </View>
        </Card>
        {hasRecords && (
          <>
            <SectionHeader title="In your backup" />
            <LibrarySummary counts={counts} />
          </>
        )}
        <Notice message="Importing adds to what’s on this phone. It never deletes anything." />
      </ScreenScrollView>
      {outcome?.status === 'imported' && (
        <ImportSummarySheet result={outcome} onClose={clearOutcome} />
      )}
      {outcome?.status === 'rejected' && (
        <RejectionSheet rejection={outcome} onRetry={startImport} onClose={clearOutcome} />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.xs, padding: SPACING.lg },
});

import { useState } from 'react';
import { importBackup } from '@/hooks/backup/import-backup';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { BackupRejection, CompletedImport } from '@/types/backup.types';

const FAILURE_MESSAGE =
  'The import didn’t finish. Nothing was lost. Free up some space and import the file again.';

interface BackupImporter {
  readonly isImporting: boolean;
  readonly outcome: CompletedImport | BackupRejection | null;
  readonly startImport: () => void;
  readonly clearOutcome: () => void;
}

export function useImportBackup(): BackupImporter {
  const services = useServices();
  const { isRunning, runAction } = useAction();
  const [outcome, setOutcome] = useState<BackupImporter['outcome']>(null);

  const runImport = async (): Promise<void> => {
    setOutcome(null);
    const result = await importBackup(services);
    if (result) services.haptics.playFeedback(result.status === 'imported' ? 'success' : 'warning');
    setOutcome(result);
  };

  return {
    isImporting: isRunning,
    outcome,
    startImport: () => runAction(runImport, { failureMessage: FAILURE_MESSAGE }),
    clearOutcome: () => setOutcome(null),
  };
}

import { saveLogoFile } from '@/hooks/projects/client-logo-writes';
import { paletteStore } from '@/store/palette-store';
import { projectStore } from '@/store/project-store';
import { scanStore } from '@/store/scan-store';
import type { Backup } from '@/types/backup.types';
import type { Files } from '@/types/device.types';

/** Writes each logo before its project, so that a retry never skips a project that lacks its logo. */
export async function saveImportedProjects(
  files: Files,
  projects: Backup['projects'],
): Promise<void> {
  for (const { logoPngBase64, ...project } of projects) {
    const saveProject = (clientLogoUri?: string): Promise<void> =>
      projectStore.saveRecord({ ...project, clientLogoUri });
    await (logoPngBase64 ? saveLogoFile(files, logoPngBase64, saveProject) : saveProject());
  }
}

/** A replaced palette stays in its project, because joining one need not change `updatedAt`. */
export function saveImportedPalettes(palettes: Backup['palettes']): Promise<void> {
  return paletteStore.saveRecords(
    palettes.map((palette) => ({
      ...palette,
      projectId: paletteStore.getRecord(palette.id)?.projectId ?? palette.projectId,
    })),
  );
}

export function saveImportedScans(scans: Backup['scans']): Promise<void> {
  return scanStore.saveRecords(
    scans.map((scan) => ({ ...scan, usedFreeQuota: false, isImported: true })),
  );
}

import { exportBackup } from '@/hooks/backup/export-backup';
import { paletteStore } from '@/store/palette-store';
import { reminderStore } from '@/store/reminder-store';
import { scanQuotaStore } from '@/store/scan-quota-store';
import { scanStore } from '@/store/scan-store';
import { readSampleBackup } from '@/test/create-backup';
import { createBackupDevice } from '@/test/create-backup-device';
import { createPaletteRecords } from '@/test/create-palette';

let device;

function listSharedFiles() {
  return device.sharing.shareFile.mock.calls.map(([file]) => file);
}

beforeEach(async () => {
  device = await createBackupDevice();
  await device.importText(readSampleBackup());
});

describe('exportBackup', () => {
  it('exports every record and no device-specific state', async () => {
    await scanQuotaStore.updateValue(() => ({ freeScansLeft: 1 }));
    await reminderStore.updateRecord('upward-can', (item) => ({ ...item, calendarEventId: '7' }));

    await exportBackup(device);

    const [{ fileName, content }] = listSharedFiles();
    expect(fileName).toBe('Swatchlight backup 2027-03-14.json');
    expect(JSON.parse(content)).toEqual({
      ...JSON.parse(readSampleBackup()),
      exportedAt: device.clock.getNow().toISOString(),
    });
  });

  it('preserves isLightUncertain through an export and an import', async () => {
    await scanStore.updateRecord('scan-1', (scan) => ({ ...scan, isLightUncertain: true }));
    await exportBackup(device);
    const emptyDevice = await createBackupDevice();

    await emptyDevice.importText(listSharedFiles()[0].content);

    expect(scanStore.getRecord('scan-1')).toMatchObject({
      isLightUncertain: true,
      isImported: true,
    });
  });

  it('asks before it exports a project without its missing logo', async () => {
    device.files.contents.clear();
    device.dialogs.askChoice.mockResolvedValue('export');

    await exportBackup(device);

    expect(device.dialogs.askChoice.mock.calls[0][0].title).toBe('We can’t read 1 client logo');
    expect(JSON.parse(listSharedFiles()[0].content).projects[0]).not.toHaveProperty(
      'logoPngBase64',
    );
  });

  it('shares each file of a large library under its own name', async () => {
    await paletteStore.saveRecords(createPaletteRecords(10_000));
    device.dialogs.askChoice.mockResolvedValue('share');

    await exportBackup(device);

    expect(listSharedFiles().map(({ fileName }) => fileName)).toEqual([
      'Swatchlight backup 2027-03-14 (1 of 2).json',
      'Swatchlight backup 2027-03-14 (2 of 2).json',
    ]);
  });
});

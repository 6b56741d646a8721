import { paletteStore } from '@/store/palette-store';
import { projectStore } from '@/store/project-store';
import { reminderStore } from '@/store/reminder-store';
import { roomStore } from '@/store/room-store';
import { scanStore } from '@/store/scan-store';
import { settingsStore } from '@/store/settings-store';
import { tasteStore } from '@/store/taste-store';
import { LOGO_PNG_BASE64, readSampleBackup } from '@/test/create-backup';
import { createBackupDevice } from '@/test/create-backup-device';
import { createPaletteRecord } from '@/test/create-palette';
import { createReminder } from '@/test/create-reminder';
import { createRoom } from '@/test/create-room';
import { createScan } from '@/test/create-scan';
import { listImportChanges } from '@/utils/backup/list-import-changes';
import { resolveScanAccess } from '@/utils/scan/resolve-scan-access';

const SAMPLE_TEXT = readSampleBackup();
const OLDER_HALL = createPaletteRecord({
  name: 'Entry',
  projectId: 'oak',
  updatedAt: '2026-02-01T00:00:00.000Z',
});

let device;

function getRetakeAccess(scanId) {
  const retakeScan = scanStore.getRecord(scanId);
  return retakeScan && resolveScanAccess({ hasPlus: false, freeScansLeft: 0, retakeScan });
}

beforeEach(async () => {
  device = await createBackupDevice();
});

describe('importBackup on an empty device', () => {
  it('reports what it added', async () => {
    const { summary } = await device.importText(SAMPLE_TEXT);

    expect(listImportChanges(summary)).toEqual([
      '1 project added',
      '2 palettes added',
      '1 room added',
      '1 reminder added',
      '2 scans added',
      '2 liked colors added',
      'Studio name restored',
      'Units restored',
    ]);
  });

  it('stores a logo under a new name, whatever name the file gives', async () => {
    device.files.contents.set('logo-mine.png', 'MINE');
    const text = SAMPLE_TEXT.replace('"clientName"', '"clientLogoUri":"logo-mine.png",$&');

    await device.importText(text);

    expect(Object.fromEntries(device.files.contents)).toEqual({
      [projectStore.getRecord('maple').clientLogoUri]: LOGO_PNG_BASE64,
      'logo-mine.png': 'MINE',
    });
  });

  it('writes nothing on a second import', async () => {
    await device.importText(SAMPLE_TEXT);
    device.beforeWrite.mockClear();

    const { summary } = await device.importText(SAMPLE_TEXT);

    expect(device.beforeWrite).not.toHaveBeenCalled();
    expect(listImportChanges(summary)).toEqual([]);
    expect(summary.keptLabels).toEqual([]);
  });

  it('writes nothing if the last record is damaged', async () => {
    const result = await device.importText(SAMPLE_TEXT.replace('"ambient"', '"guess"'));

    expect(result).toEqual({ status: 'rejected', reason: 'damaged', path: ['scans', 1, 'method'] });
    expect(device.beforeWrite).not.toHaveBeenCalled();
  });

  it.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'completes on a retry after write %i fails',
    async (writeNumber) => {
      await device.importText(SAMPLE_TEXT);
      const expected = device.takeSnapshot();
      const failingDevice = await createBackupDevice();
      failingDevice.beforeWrite.mockImplementation(() => {
        if (failingDevice.beforeWrite.mock.calls.length === writeNumber)
          throw new Error('Disk full');
      });
      await expect(failingDevice.importText(SAMPLE_TEXT)).rejects.toThrow('Disk full');

      await failingDevice.importText(SAMPLE_TEXT);

      expect(failingDevice.takeSnapshot()).toBe(expected);
    },
  );

  it('grants no free retake for an imported rough match', async () => {
    await device.importText(SAMPLE_TEXT);

    expect(getRetakeAccess('scan-2')).toBe('locked');
  });

  it('drops the calendarEventId of the file', async () => {
    await device.importText(SAMPLE_TEXT.replace('"dueDate"', '"calendarEventId":"theirs",$&'));

    expect(reminderStore.getRecord('upward-can')).toEqual(createReminder({ roomId: 'bedroom' }));
  });

  it('keeps a reference to a missing project or room, which another file may hold', async () => {
    const text = JSON.stringify({ ...JSON.parse(SAMPLE_TEXT), projects: [], rooms: [] });

    await device.importText(text);

    expect(paletteStore.getRecord('hall').projectId).toBe('maple');
    expect(reminderStore.getRecord('upward-can').roomId).toBe('bedroom');
  });
});

describe('importBackup with existing records', () => {
  it('keeps a palette that was edited after the backup, without asking', async () => {
    await paletteStore.saveRecord({ ...OLDER_HALL, updatedAt: '2026-12-01T00:00:00.000Z' });

    const { summary } = await device.importText(SAMPLE_TEXT);

    expect(paletteStore.getRecord('hall').name).toBe('Entry');
    expect(summary.keptLabels).toEqual(['“Entry”']);
    expect(device.dialogs.askChoice).not.toHaveBeenCalled();
  });

  it.each([
    ['replace', 'Hall'],
    ['keep', 'Entry'],
  ])(
    'applies the choice to %s an older palette, which stays in its project',
    async (choice, name) => {
      await paletteStore.saveRecord(OLDER_HALL);
      device.dialogs.askChoice.mockResolvedValue(choice);

      await device.importText(SAMPLE_TEXT);

      expect(paletteStore.getRecord('hall')).toMatchObject({ name, projectId: 'oak' });
    },
  );

  it('changes nothing if the replacement dialog is cancelled', async () => {
    await paletteStore.saveRecord(OLDER_HALL);
    device.dialogs.askChoice.mockResolvedValue(null);
    const expected = device.takeSnapshot();

    await device.importText(SAMPLE_TEXT);

    expect(device.takeSnapshot()).toBe(expected);
  });

  it('keeps and reports a room that differs', async () => {
    await roomStore.saveRecord(createRoom({ projectId: 'maple', coats: 3 }));

    const { summary } = await device.importText(SAMPLE_TEXT);

    expect(roomStore.getRecord('bedroom').coats).toBe(3);
    expect(summary.keptLabels).toEqual(['“Bedroom”']);
  });

  it('keeps the calendarEventId of the device, and reports no difference', async () => {
    await reminderStore.saveRecord(createReminder({ roomId: 'bedroom', calendarEventId: 'mine' }));

    const { summary } = await device.importText(SAMPLE_TEXT);

    expect(reminderStore.getRecord('upward-can').calendarEventId).toBe('mine');
    expect(summary.keptLabels).toEqual([]);
  });

  it('keeps the free retake of a rough match that the device made', async () => {
    await scanStore.saveRecord(createScan({ id: 'scan-2', isCalibrated: false }));

    await device.importText(SAMPLE_TEXT);

    expect(getRetakeAccess('scan-2')).toBe('retake');
  });

  it.each([
    ['device', createScan({ id: 'scan-2', isCalibrated: true })],
    ['file', createScan({ id: 'scan-1', isCalibrated: false })],
  ])('prefers the retake of the %s to its rough match', async (_, storedScan) => {
    await scanStore.saveRecord(storedScan);

    await device.importText(SAMPLE_TEXT);

    expect(scanStore.getRecord(storedScan.id).isCalibrated).toBe(true);
  });

  it('keeps the units and studio name that the user chose', async () => {
    const settings = { hasFinishedWalkthrough: true, unitSystem: 'imperial', studioName: 'Mine' };
    await settingsStore.updateValue(() => settings);

    await device.importText(SAMPLE_TEXT);

    expect(settingsStore.getValue()).toEqual(settings);
  });

  it('evicts none of the likes of the device', async () => {
    const likedColorIds = Array.from({ length: 499 }, (_, index) => `paint-${index}`);
    await tasteStore.updateValue(() => ({ likedColorIds }));

    await device.importText(SAMPLE_TEXT);

    expect(tasteStore.getValue().likedColorIds).toEqual([
      'sherwin-williams-sw-6244',
      ...likedColorIds,
    ]);
  });
});

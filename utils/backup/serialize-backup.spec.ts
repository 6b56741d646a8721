import fc from 'fast-check';
import { createBackup, createLargeLogo } from '@/test/create-backup';
import {
  createPaletteRecord,
  createPaletteRecords,
  createProjectRecord,
} from '@/test/create-palette';
import { createRoom } from '@/test/create-room';
import { parseBackup } from '@/utils/backup/parse-backup';
import { serializeBackup } from '@/utils/backup/serialize-backup';
import { nameSchema } from '@/utils/records/field-schemas';

async function runRoundTrip(backup) {
  const results = await Promise.all((await serializeBackup(backup)).map(parseBackup));
  return results.map(({ file }) => file);
}

describe('serializeBackup', () => {
  it('writes any valid name so that import reads it back', async () => {
    const unit = fc.oneof(
      fc.constantFrom('"', '\\', '[', '{', '}', ',', '\uFFFD', '\uD83C', '🎨'),
      fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    );
    const names = fc
      .string({ unit, maxLength: 60, size: 'max' })
      .filter((name) => nameSchema.safeParse(name).data === name);

    await fc.assert(
      fc.asyncProperty(names, async (name) => {
        const backup = createBackup({
          settings: { unitSystem: null, studioName: name },
          palettes: [createPaletteRecord({ name })],
        });

        expect(await runRoundTrip(backup)).toMatchObject([backup]);
      }),
      { seed: 2027 },
    );
  });

  it('writes the largest room so that import reads it back', async () => {
    const size = { widthM: 1, heightM: 1 };
    const openings = Array(100).fill({ ...size, kind: 'door' });
    const rooms = [createRoom({ walls: Array(100).fill(size), openings })];

    const [file] = await runRoundTrip(createBackup({ rooms }));

    expect(file.rooms).toEqual(rooms);
  });

  it('starts a second file after 10,000 records', async () => {
    const files = await runRoundTrip(createBackup({ palettes: createPaletteRecords(10_001) }));

    expect(files.map((file) => [file.partNumber, file.partCount, file.palettes.length])).toEqual([
      [1, 2, 10_000],
      [2, 2, 1],
    ]);
  });

  it('starts a second file after 16 MB of logos', async () => {
    const logoPngBase64 = createLargeLogo(1_500_000);
    const projects = [...'abcdefghi'].map((id) => ({
      ...createProjectRecord({ id }),
      logoPngBase64,
    }));

    const files = await runRoundTrip(createBackup({ projects }));

    expect(files.map((file) => file.projects.length)).toEqual([7, 2]);
  });
});

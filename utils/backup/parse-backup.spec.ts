import fc from 'fast-check';
import { LOGO_PNG_BASE64, readSampleBackup } from '@/test/create-backup';
import { describeRejection } from '@/utils/backup/describe-rejection';
import { parseBackup } from '@/utils/backup/parse-backup';

const SAMPLE_TEXT = readSampleBackup();
const SAMPLE = JSON.parse(SAMPLE_TEXT);

function editSample(edit) {
  const json = JSON.parse(SAMPLE_TEXT);
  edit(json);
  return JSON.stringify(json);
}

function reverseKeys(_key, value) {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).reverse());
}

describe('parseBackup', () => {
  // Users hold files like this one. A later format needs a migration, never an edit of the fixture.
  it('reads every value of the version 1 sample', async () => {
    const result = await parseBackup(SAMPLE_TEXT);

    expect(result).toEqual({ status: 'valid', file: SAMPLE });
    expect(result.file).toMatchObject({
      version: 1,
      settings: { unitSystem: 'metric', studioName: 'Atelier Zoë' },
      projects: [{ clientName: 'Smith & <Co>', logoPngBase64: LOGO_PNG_BASE64 }],
      palettes: [{ name: 'Hall' }, { name: 'Café "No. 5" [draft]' }],
      rooms: [{ name: 'Bedroom', projectId: 'maple' }],
      reminders: [{ dueDate: '2027-03-14', roomId: 'bedroom' }],
      scans: [{ hex: '#95A08F' }, { hex: '#AC6B53' }],
    });
  });

  it.each([
    ['a byte order mark', `\uFEFF${SAMPLE_TEXT}`],
    ['CRLF line endings', SAMPLE_TEXT.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(SAMPLE, null, '\t')],
    ['reversed keys', JSON.stringify(SAMPLE, reverseKeys)],
    ['a UTC offset', SAMPLE_TEXT.replaceAll('T10:00:00.000Z', ' 15:30:00+05:30')],
    ['escaped characters', SAMPLE_TEXT.replaceAll('/', '\\/').replace('ë', '\\u00eb')],
  ])('gives the same result with %s', async (_, text) => {
    const result = await parseBackup(text);

    expect(result.file).toEqual(SAMPLE);
  });

  it('strips the entitlement, the scan count and the fields of another device', async () => {
    const text = editSample((json) => {
      Object.assign(json, { entitlement: { plan: 'lifetime' }, freeScansLeft: 2 });
      json.projects[0].clientLogoUri = '../catalog.json';
      json.reminders[0].calendarEventId = 'event-9';
      json.scans[1].isImported = false;
    });

    const result = await parseBackup(text);

    expect(result.file).toEqual(SAMPLE);
  });

  it.each([
    ['blank text', 'empty', ' \n'],
    ['plain text', 'foreign', 'Paint the 12" trim'],
    ['other JSON', 'foreign', '{"version": 1, "palettes": []}'],
    ['JSON that only mentions the format', 'foreign', '["swatchlight-backup"]'],
    ['Latin-1 bytes', 'unreadable', Buffer.from(SAMPLE_TEXT, 'latin1').toString()],
    ['a syntax error', 'damaged', SAMPLE_TEXT.replace('"version":1,', '"version":1;')],
    ['version 2', 'newer-version', '{"format": "swatchlight-backup", "version": 2}'],
    ['100,000 nested arrays', 'too-deep', '['.repeat(100_000) + ']'.repeat(100_000)],
    ['3,000,001 values', 'too-large', `[${'0,'.repeat(3_000_000)}"swatchlight-backup"]`],
    [
      'a record with 6,000 values',
      'too-large',
      editSample((json) => (json.palettes[0].colorIds = Array(6000).fill(0))),
    ],
  ])('rejects %s as %s', async (_, reason, text) => {
    const result = await parseBackup(text);

    expect(result).toEqual({ status: 'rejected', reason });
  });

  it('reports any prefix that includes the format name as truncated', async () => {
    const lengths = fc.integer({ min: 32, max: SAMPLE_TEXT.lastIndexOf('}') });

    await fc.assert(
      fc.asyncProperty(lengths, async (length) => {
        const result = await parseBackup(SAMPLE_TEXT.slice(0, length));

        expect(result.reason).toBe('truncated');
      }),
      { seed: 2027, numRuns: 300 },
    );
  });

  it.each([
    ['“name” in palette 2', (json) => (json.palettes[1].name = '')],
    ['“id” in palette 2', (json) => (json.palettes[1].id = 'hall')],
    ['“id” in project 1', (json) => (json.projects[0].id = '../entitlement/value')],
    ['the logo of project 1', (json) => (json.projects[0].logoPngBase64 = '"><script>')],
    ['“walls” in room 1', (json) => (json.rooms[0].walls[0].widthM = -4)],
    ['“dueDate” in reminder 1', (json) => (json.reminders[0].dueDate = '2027-02-30')],
    ['“lab” in scan 1', (json) => (json.scans[0].lab.L = 1e308)],
    ['scan 2', (json) => (json.scans[1] = null)],
    ['its “rooms” entry', (json) => delete json.rooms],
    ['its “version” entry', (json) => delete json.version],
    ['its “likedColorIds” entry', (json) => (json.likedColorIds = Array(501).fill('a'))],
  ])('reports an invalid value at %s', async (expected, edit) => {
    const result = await parseBackup(editSample(edit));

    expect(describeRejection(result).message).toContain(`We can’t read ${expected}.`);
  });
});

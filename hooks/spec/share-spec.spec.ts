import { shareSpec } from '@/hooks/spec/share-spec';
import { files } from '@/services/files';
import { createProjectRecord } from '@/test/create-palette';
import { createSpec } from '@/test/create-spec';
import { loadBundledCatalog } from '@/utils/catalog/load-bundled-catalog';

const mockDevice = { documentDirectory: '', contentByUri: {} };

jest.mock('expo-file-system', () => ({
  get Paths() {
    return { document: mockDevice.documentDirectory };
  },
  File: jest.fn((directory, fileName) => {
    const content = mockDevice.contentByUri[`${directory}/${fileName}`];
    return { exists: content !== undefined, base64: async () => content };
  }),
}));

const draft = createSpec({ project: createProjectRecord({ clientLogoUri: 'logo-1.png' }) });

function setDocumentDirectory(directory) {
  mockDevice.documentDirectory = directory;
  mockDevice.contentByUri = { [`${directory}/logo-1.png`]: 'TE9HTw==' };
}

async function getSharedHtml() {
  const printer = { sharePdf: jest.fn() };
  const clock = { getNow: () => new Date(2027, 2, 14) };
  await shareSpec({ clock, files, printer }, loadBundledCatalog(), draft);
  return printer.sharePdf.mock.calls[0][0].html;
}

describe('shareSpec', () => {
  it('embeds the logo after an update has moved the document directory', async () => {
    setDocumentDirectory('file:///containers/old/Documents');
    await getSharedHtml();
    setDocumentDirectory('file:///containers/new/Documents');

    const html = await getSharedHtml();

    expect(html).toContain('src="data:image/png;base64,TE9HTw=="');
    expect(html).not.toContain('file:');
  });

  it('prints no broken image if the logo file is missing', async () => {
    mockDevice.contentByUri = {};

    const html = await getSharedHtml();

    expect(html).not.toContain('<img');
  });
});

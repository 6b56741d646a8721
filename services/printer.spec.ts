import { printToFileAsync } from 'expo-print';
import { deleteTemporaryFile } from '@/services/delete-temporary-file';
import { printer } from '@/services/printer';
import { sharing } from '@/services/sharing';
import { selectPaper } from '@/utils/spec/select-paper';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('@/services/delete-temporary-file', () => ({ deleteTemporaryFile: jest.fn() }));
jest.mock('@/services/sharing', () => ({ sharing: { shareFile: jest.fn() } }));

const document = { fileName: 'Maple.pdf', html: '<p>Hall</p>', paper: selectPaper('DE') };

beforeEach(() => {
  jest.clearAllMocks();
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf', base64: 'JVBERi0=' });
});

describe('printer', () => {
  it('passes the paper size, the iOS margins and the Android text zoom', async () => {
    await printer.sharePdf(document);

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Hall</p>',
      width: 595,
      height: 842,
      margins: { top: 42, right: 42, bottom: 42, left: 42 },
      textZoom: 100,
      base64: true,
    });
  });

  it('shares the PDF under the name of the document', async () => {
    await printer.sharePdf(document);

    expect(sharing.shareFile).toHaveBeenCalledWith({
      fileName: 'Maple.pdf',
      mimeType: 'application/pdf',
      content: 'JVBERi0=',
      encoding: 'base64',
    });
  });

  it('deletes the temporary file even if sharing fails', async () => {
    sharing.shareFile.mockRejectedValueOnce(new Error('Disk full'));

    await expect(printer.sharePdf(document)).rejects.toThrow('Disk full');

    expect(deleteTemporaryFile).toHaveBeenCalledWith('file:///cache/Print/1.pdf');
  });

  it('rejects instead of sharing an empty PDF', async () => {
    printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf', base64: '' });

    await expect(printer.sharePdf(document)).rejects.toThrow('no base64 content');

    expect(sharing.shareFile).not.toHaveBeenCalled();
  });
});

import { getDocumentAsync } from 'expo-document-picker';
import { deleteTemporaryFile } from '@/services/delete-temporary-file';
import { documentPicker } from '@/services/document-picker';

const mockFile = { size: 2, text: jest.fn() };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockFile) }));
jest.mock('@/services/delete-temporary-file', () => ({ deleteTemporaryFile: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  mockFile.text.mockResolvedValue('{}');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/copy.json' }] });
});

describe('documentPicker', () => {
  it('reads a file at the size limit and deletes its cached copy', async () => {
    const result = await documentPicker.pickTextFile(2);

    expect(result).toEqual({ status: 'picked', text: '{}' });
    expect(deleteTemporaryFile).toHaveBeenCalledWith('file:///cache/copy.json');
  });

  it('deletes a larger file without reading it', async () => {
    const result = await documentPicker.pickTextFile(1);

    expect(result).toEqual({ status: 'too-large' });
    expect(mockFile.text).not.toHaveBeenCalled();
    expect(deleteTemporaryFile).toHaveBeenCalledTimes(1);
  });

  it('reports a file that cannot be decoded', async () => {
    mockFile.text.mockRejectedValue(new Error('Unknown text encoding'));

    const result = await documentPicker.pickTextFile(2);

    expect(result).toEqual({ status: 'unreadable' });
  });

  it('reports a cancelled picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    const result = await documentPicker.pickTextFile(2);

    expect(result).toEqual({ status: 'cancelled' });
  });
});

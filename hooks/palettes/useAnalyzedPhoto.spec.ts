import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useAnalyzedPhoto } from '@/hooks/palettes/useAnalyzedPhoto';
import { createGrayImage } from '@/test/create-gray-image';
import { analyzePhoto } from '@/utils/wall-preview/analyze-photo';

const PHOTO = { uri: 'file:///cache/room.png', width: 8, height: 8 };
const mockPhotos = { pickPhoto: jest.fn(), readPixels: jest.fn(), discardPhoto: jest.fn() };

jest.mock('@/hooks/useServices', () => ({ useServices: () => ({ photos: mockPhotos }) }));

function renderPicker() {
  return renderHook(() => useAnalyzedPhoto(800, analyzePhoto));
}

beforeEach(() => {
  mockPhotos.discardPhoto.mockClear();
  mockPhotos.pickPhoto.mockResolvedValue({ status: 'picked', photo: PHOTO });
  mockPhotos.readPixels.mockResolvedValue(createGrayImage(8, 8, () => 200));
});

it('keeps the photo file until the hook unmounts', async () => {
  const { result, unmount } = renderPicker();
  await act(async () => result.current.pickPhoto('library'));
  expect(mockPhotos.discardPhoto).not.toHaveBeenCalled();

  unmount();

  expect(mockPhotos.discardPhoto).toHaveBeenCalledWith(PHOTO);
});

it('discards the photo file if the hook unmounts during the analysis', async () => {
  const { result, unmount } = renderPicker();
  act(() => void result.current.pickPhoto('library'));

  unmount();

  await waitFor(() => expect(mockPhotos.discardPhoto).toHaveBeenCalledWith(PHOTO));
});

it('reports and discards a photo that cannot be decoded', async () => {
  mockPhotos.readPixels.mockRejectedValue(new Error('invalid PNG'));
  const { result } = renderPicker();

  await act(async () => result.current.pickPhoto('library'));

  expect(result.current.failure).toBe('unreadable');
  expect(mockPhotos.discardPhoto).toHaveBeenCalledWith(PHOTO);
});

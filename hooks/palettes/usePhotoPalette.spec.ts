import { act, renderHook, waitFor } from '@testing-library/react-native';
import { usePhotoPalette } from '@/hooks/palettes/usePhotoPalette';
import { createGrayImage } from '@/test/create-gray-image';

const PHOTO = { uri: 'file:///cache/rug.png', width: 8, height: 8 };
const mockPhotos = {
  pickPhoto: async () => ({ status: 'picked', photo: PHOTO }),
  readPixels: async () => createGrayImage(8, 8, () => 200),
  discardPhoto: jest.fn(),
};

jest.mock('@/hooks/useServices', () => ({ useServices: () => ({ photos: mockPhotos }) }));

beforeEach(() => mockPhotos.discardPhoto.mockClear());

it('discards the photo file if the hook unmounts during the extraction', async () => {
  const { result, unmount } = renderHook(usePhotoPalette);
  act(() => void result.current.pickPhoto('library'));

  unmount();

  await waitFor(() => expect(mockPhotos.discardPhoto).toHaveBeenCalledWith(PHOTO));
});

it('resets the selection for a new photo', async () => {
  const { result } = renderHook(usePhotoPalette);
  await act(async () => result.current.pickPhoto('library'));
  act(() => result.current.toggleColor(result.current.selectedColors[0]));
  expect(result.current.selectedColors).toHaveLength(4);

  await act(async () => result.current.pickPhoto('library'));

  expect(result.current.selectedColors).toHaveLength(5);
});

import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useRoomPhoto } from '@/hooks/wall-preview/useRoomPhoto';
import { createGrayImage } from '@/test/create-gray-image';

const PHOTO = { uri: 'file:///cache/room.png', width: 8, height: 8 };
const mockPhotos = { pickPhoto: jest.fn(), readPixels: jest.fn(), discardPhoto: jest.fn() };

jest.mock('@/hooks/useServices', () => ({ useServices: () => ({ photos: mockPhotos }) }));

beforeEach(() => {
  mockPhotos.discardPhoto.mockClear();
  mockPhotos.pickPhoto.mockResolvedValue({ status: 'picked', photo: PHOTO });
  mockPhotos.readPixels.mockResolvedValue(createGrayImage(8, 8, () => 200));
});

it('keeps the photo file until the screen closes', async () => {
  const { result, unmount } = renderHook(useRoomPhoto);
  await act(async () => result.current.pickPhoto('library'));
  expect(mockPhotos.discardPhoto).not.toHaveBeenCalled();

  unmount();

  expect(mockPhotos.discardPhoto).toHaveBeenCalledWith(PHOTO);
});

it('discards the photo file if the screen closes during the analysis', async () => {
  const { result, unmount } = renderHook(useRoomPhoto);
  act(() => void result.current.pickPhoto('library'));

  unmount();

  await waitFor(() => expect(mockPhotos.discardPhoto).toHaveBeenCalledWith(PHOTO));
});

it('reports and discards a photo that cannot be decoded', async () => {
  mockPhotos.readPixels.mockRejectedValue(new Error('invalid PNG'));
  const { result } = renderHook(useRoomPhoto);

  await act(async () => result.current.pickPhoto('library'));

  expect(result.current.failure).toBe('unreadable');
  expect(mockPhotos.discardPhoto).toHaveBeenCalledWith(PHOTO);
});

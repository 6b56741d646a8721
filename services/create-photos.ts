import { SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { readPhotoPixels } from '@/services/read-photo-pixels';
import { transformImage } from '@/services/transform-image';
import type { Photo, Photos, PhotoSource, PickPhotoResult } from '@/types/image.types';
import { limitSize } from '@/utils/image/limit-size';

const MAX_PHOTO_SIDE_PX = 1600;

export function createPhotos(deleteTemporaryFile: (uri: string) => void): Photos {
  /** Converts natively, so that HEIC and 48-megapixel pictures never reach JavaScript. */
  const convertPickedFile = async (pickedUri: string): Promise<Photo> => {
    const { uri, width, height } = await transformImage(
      pickedUri,
      (context, size) => context.resize(limitSize(size, MAX_PHOTO_SIDE_PX)),
      { format: SaveFormat.PNG },
    ).finally(() => deleteTemporaryFile(pickedUri));
    return { uri, width, height };
  };

  const pickPhoto = async (source: PhotoSource): Promise<PickPhotoResult> => {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const { assets } = await launchPicker(source);
    if (!assets) return { status: 'cancelled' };
    return { status: 'picked', photo: await convertPickedFile(assets[0].uri) };
  };

  const encodePng = async (photo: Photo, maxSidePx: number): Promise<string> => {
    const { uri, base64 } = await transformImage(
      photo.uri,
      (context, size) => context.resize(limitSize(size, maxSidePx)),
      { format: SaveFormat.PNG, base64: true },
    );
    deleteTemporaryFile(uri);
    return base64!;
  };

  return {
    pickPhoto: (source) => pickPhoto(source).catch(() => ({ status: 'unreadable' })),
    encodePng,
    readPixels: (photo, maxSidePx) => readPhotoPixels(photo, maxSidePx, deleteTemporaryFile),
    discardPhoto: (photo) => deleteTemporaryFile(photo.uri),
  };
}

/**
 * If Android destroys the activity during a pick, the user picks again. `getPendingResultAsync`
 * cannot say which screen asked, so using it could make a room photo a client's logo.
 */
function launchPicker(source: PhotoSource): Promise<ImagePicker.ImagePickerResult> {
  return source === 'camera'
    ? ImagePicker.launchCameraAsync()
    : ImagePicker.launchImageLibraryAsync();
}

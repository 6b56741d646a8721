import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNotifications } from '@/services/create-notifications';
import { createPhotos } from '@/services/create-photos';
import { deleteTemporaryFile } from '@/services/delete-temporary-file';
import { dialogs } from '@/services/dialogs';
import { files } from '@/services/files';
import { haptics } from '@/services/haptics';
import { links } from '@/services/links';
import { readDeviceInfo } from '@/services/read-device-info';
import { sharing } from '@/services/sharing';
import type { Services } from '@/types/services.types';

export function createDeviceServices(apiUrl: string): Services {
  return {
    clock: { getNow: () => new Date() },
    deviceInfo: readDeviceInfo(),
    dialogs,
    files,
    haptics,
    links,
    notifications: createNotifications(),
    photos: createPhotos(deleteTemporaryFile),
    sharing,
    storage: AsyncStorage,
  };
}

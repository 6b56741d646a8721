import AsyncStorage from '@react-native-async-storage/async-storage';
import { calendar } from '@/services/calendar';
import { createCamera } from '@/services/camera/create-camera';
import { createApiClient } from '@/services/create-api-client';
import { createBilling } from '@/services/create-billing';
import { createNotifications } from '@/services/create-notifications';
import { createPhotos } from '@/services/create-photos';
import { DatePicker } from '@/services/DatePicker';
import { deleteTemporaryFile } from '@/services/delete-temporary-file';
import { depthScanner } from '@/services/depth-scanner';
import { dialogs } from '@/services/dialogs';
import { documentPicker } from '@/services/document-picker';
import { files } from '@/services/files';
import { haptics } from '@/services/haptics';
import { links } from '@/services/links';
import { printer } from '@/services/printer';
import { readDeviceInfo } from '@/services/read-device-info';
import { sharing } from '@/services/sharing';
import { wallAr } from '@/services/wall-ar';
import type { Services } from '@/types/services.types';

export function createDeviceServices(apiUrl: string): Services {
  return {
    api: createApiClient(apiUrl),
    billing: createBilling(),
    calendar,
    camera: createCamera(),
    clock: { getNow: () => new Date() },
    DatePicker,
    depthScanner,
    deviceInfo: readDeviceInfo(),
    dialogs,
    documentPicker,
    files,
    haptics,
    links,
    notifications: createNotifications(),
    photos: createPhotos(deleteTemporaryFile),
    printer,
    sharing,
    storage: AsyncStorage,
    wallAr,
  };
}

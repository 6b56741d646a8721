import { fakeClock } from '@/dev/fakeClock';
import { fakeDialogs } from '@/dev/fakeDialogs';
import { fakeFiles } from '@/dev/fakeFiles';
import { fakeLinks } from '@/dev/fakeLinks';
import { fakeNotifications } from '@/dev/fakeNotifications';
import { fakeSharing } from '@/dev/fakeSharing';
import { fakeStorage } from '@/dev/fakeStorage';
import { createPhotos } from '@/services/create-photos';
import { readDeviceInfo } from '@/services/read-device-info';
import type { Services } from '@/types/services.types';

/** The services of the browser preview: a stand-in for each one that needs a phone. */
export function createPreviewServices(apiUrl: string): Services {
  return {
    clock: fakeClock,
    deviceInfo: readDeviceInfo(),
    dialogs: fakeDialogs,
    files: fakeFiles,
    haptics: { playFeedback: () => undefined },
    links: fakeLinks,
    notifications: fakeNotifications,
    photos: createPhotos((uri) => URL.revokeObjectURL(uri)),
    sharing: fakeSharing,
    storage: fakeStorage,
  };
}

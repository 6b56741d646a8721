import { Component } from 'react';
import sharp from 'sharp';
import { cacheFiles, writeCacheFile } from '@/test/device/cache-files';

/** The `exif` of CameraPhotoCapture.swift and of ResolveTakenPicture.kt in expo-camera 57. */
export const IOS_EXIF = {
  ExposureTime: 0.01,
  FNumber: 1.78,
  ISOSpeedRatings: [125],
  Orientation: 6,
};
export const ANDROID_EXIF = {
  ExposureTime: 0.01,
  FNumber: 1.78,
  ISOSpeedRatings: 125,
  Orientation: 6,
};

function createPhoneState() {
  return {
    capabilities: { hasTorch: true, canFixWhiteBalance: true, hasSrgbToneCurve: false },
    isCameraBusy: false,
    isTorchOn: false,
    isWhiteBalanceFixed: false,
    isTakingPicture: false,
    viewStyle: {},
    /** The mode in which each picture was taken. */
    pictureModes: [] as string[],
    getExif: (_mode: string): object => IOS_EXIF,
    renderPicture: (_mode: string): Promise<Buffer> =>
      sharp({ create: { width: 320, height: 180, channels: 3, background: '#808080' } })
        .jpeg()
        .toBuffer(),
  };
}

export const phone = createPhoneState();

export function resetPhone() {
  Object.assign(phone, createPhoneState());
  cacheFiles.clear();
}

export const cameraControl = {
  getCapabilities: async () => phone.capabilities,
  getWhiteBalanceKelvin: async () => 5200,
  async configure(_viewTag: number, isWhiteBalanceFixed: boolean) {
    phone.isWhiteBalanceFixed = isWhiteBalanceFixed;
  },
};

function getMode() {
  if (phone.isTorchOn) return 'torch';
  return phone.isWhiteBalanceFixed ? 'daylight' : 'auto';
}

export class CameraView extends Component<{
  enableTorch: boolean;
  style: object;
  onCameraReady(): void;
}> {
  componentDidMount() {
    phone.viewStyle = this.props.style;
    if (!phone.isCameraBusy) this.props.onCameraReady();
  }

  componentDidUpdate() {
    phone.isTorchOn = this.props.enableTorch;
  }

  componentWillUnmount() {
    phone.isTorchOn = false;
  }

  async takePictureAsync() {
    if (phone.isTakingPicture) throw new Error('CameraNotReadyException');
    const mode = getMode();
    phone.pictureModes.push(mode);
    phone.isTakingPicture = true;
    const content = await phone.renderPicture(mode).finally(() => (phone.isTakingPicture = false));
    return { uri: writeCacheFile(content), format: 'jpg', exif: phone.getExif(mode) };
  }

  render() {
    return null;
  }
}

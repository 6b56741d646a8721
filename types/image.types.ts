export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Rect extends Size {
  readonly x: number;
  readonly y: number;
}

export interface PixelImage extends Size {
  /** sRGB RGBA bytes, row-major, with straight alpha. */
  readonly data: Uint8Array | Uint8ClampedArray;
}

/** An upright picture file of at most 1,600 px a side. */
export interface Photo extends Size {
  readonly uri: string;
}

export type PhotoSource = 'library' | 'camera';

export type PickPhotoResult =
  | { readonly status: 'picked'; readonly photo: Photo }
  | { readonly status: 'cancelled' | 'denied' | 'unreadable' };

export interface Photos {
  /** Opens the system picker or camera. Call `discardPhoto` when the picture is no longer shown. */
  pickPhoto(source: PhotoSource): Promise<PickPhotoResult>;
  /** Decodes the photo to sRGB, scaled down so that neither side exceeds `maxSidePx`. */
  readPixels(photo: Photo, maxSidePx: number): Promise<PixelImage>;
  /** Encodes the photo as a base64 PNG, scaled down so that neither side exceeds `maxSidePx`. */
  encodePng(photo: Photo, maxSidePx: number): Promise<string>;
  discardPhoto(photo: Photo): void;
}

import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageResult,
  type SaveOptions,
} from 'expo-image-manipulator';
import type { Size } from '@/types/image.types';

/**
 * Loads a picture upright, lets `addSteps` crop or resize it given that upright size, and saves
 * the result to a cache file, which the caller deletes.
 */
export async function transformImage(
  uri: string,
  addSteps: (context: ImageManipulatorContext, size: Size) => void,
  saveOptions: SaveOptions,
): Promise<ImageResult> {
  const nativeObjects: { release(): void }[] = [];
  const trackNativeObject = <Item extends { release(): void }>(item: Item): Item => {
    nativeObjects.push(item);
    return item;
  };
  try {
    const context = trackNativeObject(ImageManipulator.manipulate(uri));
    addSteps(context, trackNativeObject(await context.renderAsync()));
    return await trackNativeObject(await context.renderAsync()).saveAsync(saveOptions);
  } finally {
    // Each holds a full bitmap, which would otherwise stay until the next garbage collection.
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

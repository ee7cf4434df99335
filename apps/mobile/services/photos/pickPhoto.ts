import { MAX_PHOTO_PIXELS, PHOTO_JPEG_QUALITY } from '@potato/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { ServiceError } from '../serviceError.ts';
import { fittedSize, takenAtFromExif, type PhotoSource, type PickedPhoto } from './pickedPhoto.ts';

const OPTIONS: ImagePickerOptions = { mediaTypes: 'images', exif: true, quality: 1 };

/** The system's photo picker needs no permission of the app's own. */
async function launch(source: PhotoSource) {
  if (source === 'gallery') return launchImageLibraryAsync(OPTIONS);
  await requestCameraPermissionsAsync();
  return launchCameraAsync(OPTIONS);
}

async function shrink(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Only the decoded image is sure to be upright, so the size is read from that.
  const resized = await context.resize(fittedSize(await context.renderAsync())).renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
  return saved.uri;
}

/** Null when the grower backs out. */
export async function pickPhoto(source: PhotoSource): Promise<PickedPhoto | null> {
  const { assets } = await launch(source).catch(() => {
    throw new ServiceError(`${source}_denied`);
  });
  const asset = assets?.[0];
  if (!asset) return null;
  if (asset.width * asset.height > MAX_PHOTO_PIXELS) throw new ServiceError('too_many_pixels');

  const uri = await shrink(asset.uri).catch(() => {
    throw new ServiceError('damaged_image');
  });
  return { uri, takenAt: takenAtFromExif(asset.exif) };
}

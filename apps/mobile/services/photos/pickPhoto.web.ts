import { MAX_PHOTO_PIXELS, PHOTO_JPEG_QUALITY } from '@potato/core';
import { parse as parseExif } from 'exifr';
import { ServiceError } from '../serviceError.ts';
import { fittedSize, takenAtFromExif, type PhotoSource, type PickedPhoto } from './pickedPhoto.ts';

// Expo's web picker drops the date and refuses HEIC, so the browser's own is used.
const chooseFile = (source: PhotoSource) =>
  new Promise<File | undefined>((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*,.heic,.heif', hidden: true });
    if (source === 'camera') input.setAttribute('capture', 'environment');
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });

/** Few browsers read HEIC. Its decoder is large, so it is fetched only when needed. */
const decode = (file: File): Promise<ImageBitmap> =>
  createImageBitmap(file).catch(async () => {
    const { heicTo, isHeic } = await import('heic-to/csp');
    if (!(await isHeic(file))) throw new Error('Not an image that this browser reads');
    return heicTo({ blob: file, type: 'bitmap' });
  });

function shrink(image: ImageBitmap): Promise<Blob> {
  const { width, height } = fittedSize(image);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new ServiceError('internal');
  // JPEG has no transparency, which would otherwise turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
}

const UNKNOWN_FORMAT = null;

export async function pickPhoto(source: PhotoSource): Promise<PickedPhoto | null> {
  const file = await chooseFile(source);
  if (!file) return null;
  if (file.size === 0) throw new ServiceError('empty_file');

  const exif = await parseExif(file, { reviveValues: false }).catch(() => UNKNOWN_FORMAT);
  const image = await decode(file).catch(() => {
    throw new ServiceError(exif === UNKNOWN_FORMAT ? 'not_an_image' : 'damaged_image');
  });
  try {
    if (image.width * image.height > MAX_PHOTO_PIXELS) throw new ServiceError('too_many_pixels');
    return { uri: URL.createObjectURL(await shrink(image)), takenAt: takenAtFromExif(exif) };
  } finally {
    image.close();
  }
}

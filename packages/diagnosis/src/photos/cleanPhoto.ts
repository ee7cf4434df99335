import { PHOTO_LONGEST_SIDE } from '@potato/core';
import { decodePhoto } from './decodePhoto.ts';
import { editPicture } from './picture.ts';

/** The form in which a photo is stored: an upright sRGB JPEG with no EXIF, and so no location. */
export async function cleanPhoto(bytes: Buffer): Promise<Buffer> {
  const picture = await decodePhoto(bytes, PHOTO_LONGEST_SIDE);
  // Optimised coding saves an eighth of the bytes, and takes three times as long.
  return editPicture(picture).jpeg({ quality: 88, optimiseCoding: false }).toBuffer();
}

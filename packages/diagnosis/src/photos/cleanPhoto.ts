import { PHOTO_LONGEST_SIDE } from '@potato/core';
import { decodePhoto, readHeader } from './decodePhoto.ts';
import { editPicture } from './picture.ts';

/** Decoding to any size reads the whole file, and a small one costs least. */
const CHECKING_SIDE = 100;
/** EXIF, XMP and IPTC. */
const METADATA_MARKS = ['Exif\0', 'ns.adobe.com', 'Photoshop 3'];
/** A phone may append a second picture or a video after it. */
const JPEG_END = Buffer.from([0xff, 0xd9]);

async function isClean(bytes: Buffer): Promise<boolean> {
  const { format, space, width, height } = await readHeader(bytes);
  return (
    format === 'jpeg' &&
    space === 'srgb' &&
    Math.max(width, height) <= PHOTO_LONGEST_SIDE &&
    bytes.indexOf(JPEG_END) === bytes.length - JPEG_END.length &&
    !METADATA_MARKS.some((mark) => bytes.includes(mark))
  );
}

/** The form in which a photo is stored: an upright RGB JPEG with no EXIF, and so no location. */
export async function cleanPhoto(bytes: Buffer): Promise<Buffer> {
  if (await isClean(bytes)) return decodePhoto(bytes, CHECKING_SIDE).then(() => bytes);
  const picture = await decodePhoto(bytes, PHOTO_LONGEST_SIDE);
  // Optimised coding saves an eighth of the bytes, and takes three times as long.
  return editPicture(picture).jpeg({ quality: 88, optimiseCoding: false }).toBuffer();
}

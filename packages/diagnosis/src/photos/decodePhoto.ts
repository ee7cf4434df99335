import { MAX_PHOTO_PIXELS } from '@potato/core';
import sharp, { type Metadata } from 'sharp';
import { decodeHeic } from './decodeHeic.ts';
import { PhotoError } from './photoError.ts';
import { toPicture, type Picture } from './picture.ts';

const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp', 'heif', 'tiff', 'gif']);

export async function readHeader(bytes: Buffer): Promise<Metadata> {
  if (bytes.length === 0) throw new PhotoError('empty_file');
  const header = await sharp(bytes, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch((cause: unknown) => {
      const unknownFormat = String(cause).includes('unsupported image format');
      throw new PhotoError(unknownFormat ? 'not_an_image' : 'damaged_image', { cause });
    });
  if (!PHOTO_FORMATS.has(header.format)) throw new PhotoError('not_an_image');
  if (header.width * header.height > MAX_PHOTO_PIXELS) throw new PhotoError('too_many_pixels');
  return header;
}

/** Validates a file and shrinks it to fit `longestSide`. Transparent parts become white. */
export async function decodePhoto(bytes: Buffer, longestSide: number): Promise<Picture> {
  const { compression } = await readHeader(bytes);
  try {
    // Phones write JPEGs with harmless warnings, so only errors and truncation refuse a file.
    const image =
      compression === 'hevc'
        ? await decodeHeic(bytes)
        : sharp(bytes, { failOn: 'error', autoOrient: true });
    return await toPicture(
      image
        .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .toColourspace('srgb'),
    );
  } catch (cause) {
    throw new PhotoError('damaged_image', { cause });
  }
}

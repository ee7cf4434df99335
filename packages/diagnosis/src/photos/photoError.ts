import { MAX_PHOTO_PIXELS } from '@potato/core';

const MESSAGES = {
  empty_file: 'The file is empty.',
  not_an_image: 'The file is not an image. Send a JPEG, PNG, WebP or HEIC photo.',
  damaged_image: 'The image is cut off or damaged. Send it again.',
  too_many_pixels: `The image is over the limit of ${MAX_PHOTO_PIXELS / 1e6} megapixels.`,
};

export type PhotoErrorCode = keyof typeof MESSAGES;

/** The file is no usable image, so trying it again will not help. */
export class PhotoError extends Error {
  override readonly name = 'PhotoError';
  readonly code: PhotoErrorCode;

  constructor(code: PhotoErrorCode, options?: ErrorOptions) {
    super(MESSAGES[code], options);
    this.code = code;
  }
}

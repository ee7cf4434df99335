export const FREE_ANALYSES = 5;
export const FREE_CONVERSATIONS = 3;

export const PHOTO_LONGEST_SIDE = 1600;
export const PHOTO_JPEG_QUALITY = 0.8;
export const MAX_UPLOAD_BYTES = 4 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 100_000_000;

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_FIELD_NAME_LENGTH = 60;

/** Below this confidence the app asks the grower to refine the result in the chat. */
export const LOW_CONFIDENCE = 40;

import { readFileSync } from 'node:fs';
import { sharedPath } from '../../testing/shared.ts';

/** Foliage that a photo alone cannot tell as frosted or blighted. */
export const blackenedPhoto = () => readFileSync(sharedPath('photos/plantdoc/late_blight/10.jpg'));

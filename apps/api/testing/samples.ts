import { loadDiagnoser, resolveModelDir } from '@potato/diagnosis';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { sharedPath } from '../../../testing/shared.ts';

export { sharedMissing } from '../../../testing/shared.ts';

export const loadRealDiagnoser = () => loadDiagnoser({ modelDir: resolveModelDir() });

export const BLIGHT_PHOTO_PATH = sharedPath('photos/plantvillage/late_blight/184.jpg');
export const blightPhoto = () => readFileSync(BLIGHT_PHOTO_PATH);

export const blackPhoto = (width = 640, height = 480) =>
  sharp({ create: { width, height, channels: 3, background: 'black' } })
    .jpeg()
    .toBuffer();

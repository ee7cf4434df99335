import { existsSync } from 'node:fs';
import { join } from 'node:path';

const sharedFolder = join(import.meta.dirname, '../../shared');

/** The research photos, cases and weather series lie beside the checkout; users do not have them. */
export const sharedMissing = !existsSync(sharedFolder);

export const sharedPath = (...parts: string[]): string => join(sharedFolder, ...parts);

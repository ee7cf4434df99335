import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const findChromium = () =>
  process.env
    .PATH!.split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find(existsSync);

export function launchChromium() {
  const executablePath = findChromium();
  if (!executablePath) throw new Error(`The browser tests need one of ${NAMES} on PATH.`);
  return chromium.launch({ executablePath });
}

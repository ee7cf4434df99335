// Makes a checkout ready: all the steps below, or up to the one named as an argument. It runs
// before anything is installed, so it and its imports are plain JavaScript with no dependencies.
import { ensureMade } from './ensureMade.js';
import { runNode, runNpm } from './run.js';

/** @type {Record<string, import('./ensureMade.js').Step>} */
const STEPS = {
  packages: {
    doing: 'Installing the packages',
    sources: ['package-lock.json'],
    result: 'node_modules/.package-lock.json',
    // No package needs its install script, and this project's own would start this file again.
    make: () => runNpm(['install', '--no-save', '--include=dev', '--ignore-scripts']),
  },
  database: {
    doing: 'Packing an empty database',
    sources: ['package-lock.json', 'scripts/packEmptyDatabase.ts'],
    result: 'apps/api/dist/empty-database.tar.gz',
    make: () => runNode(['--import=tsx', 'scripts/packEmptyDatabase.ts'], { TZ: 'UTC' }),
  },
  command: {
    doing: 'Bundling the command',
    sources: ['package-lock.json', 'scripts/bundle.ts', 'apps/api/src', 'packages'],
    result: 'apps/api/dist/main.js',
    make: () => runNode(['--import=tsx', 'scripts/bundle.ts']),
  },
  web: {
    doing: 'Building the web app',
    sources: ['package-lock.json', 'apps/mobile', 'packages/core'],
    result: 'apps/mobile/dist/web/index.html',
    make: () =>
      runNpm(['run', 'build:web', '--workspace=apps/mobile'], {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // The web app talks to the server that serves it, whatever address is set for phones.
        EXPO_NO_DOTENV: '1',
        EXPO_PUBLIC_API_BASE_URL: undefined,
      }),
  },
};

try {
  for (const [name, step] of Object.entries(STEPS)) {
    ensureMade(name, step);
    if (name === process.argv[2]) break;
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

// Bundles the command into apps/api/dist. What the root package.json lists as dependencies stays
// outside the bundle, since those packages read files of their own.
import { build } from 'esbuild';
import { existsSync } from 'node:fs';
import { cp, mkdir, readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { apiPath, EMPTY_DATABASE } from '../apps/api/src/paths.ts';
import manifest from '../package.json' with { type: 'json' };
import { ROOT } from './run.js';

const DIST = apiPath('dist');

/** A packed file installs on any Linux server, and on machines like the one that packed it. */
const PLATFORMS = new Set(['linux/x64', 'linux/arm64', `${process.platform}/${process.arch}`]);

/**
 * As a dependency, onnxruntime-node would download CUDA on Linux, and a package has no way to turn
 * off a dependency's install script. So its processor-only files travel beside the bundle.
 */
async function copyModelRuntime(): Promise<void> {
  const parts = [
    'onnxruntime-common',
    'onnxruntime-node/package.json',
    'onnxruntime-node/dist',
    ...[...PLATFORMS].map((platform) => `onnxruntime-node/bin/napi-v6/${platform}`),
  ];
  for (const part of parts) {
    const source = join(ROOT, 'node_modules', part);
    if (!existsSync(source)) throw new Error(`${source} is missing, so the models cannot run.`);
    await cp(source, join(DIST, 'node_modules', part), { recursive: true });
  }
}

await mkdir(DIST, { recursive: true });
for (const name of await readdir(DIST)) {
  if (join(DIST, name) !== EMPTY_DATABASE) await rm(join(DIST, name), { recursive: true });
}
await build({
  absWorkingDir: ROOT,
  entryPoints: ['apps/api/src/cli/main.ts'],
  outdir: DIST,
  bundle: true,
  // Each command loads only its own code.
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(manifest.dependencies),
  banner: {
    js: [
      '#!/usr/bin/env node',
      // The CommonJS packages in the bundle call `require` for Node's own modules.
      "import { createRequire as requireFor } from 'node:module';",
      'const require = requireFor(import.meta.url);',
    ].join('\n'),
  },
  logLevel: 'warning',
});
await copyModelRuntime();

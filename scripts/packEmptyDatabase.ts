// Unpacking an empty database takes a quarter of the time that PGlite needs to create one.
import { PGlite } from '@electric-sql/pglite';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { EMPTY_DATABASE } from '../apps/api/src/paths.ts';

const lite = await PGlite.create();
const archive = await lite.dumpDataDir('gzip');
await lite.close();
await mkdir(dirname(EMPTY_DATABASE), { recursive: true });
await writeFile(EMPTY_DATABASE, Buffer.from(await archive.arrayBuffer()));

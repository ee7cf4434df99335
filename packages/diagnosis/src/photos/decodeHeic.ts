import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import sharp, { type Sharp } from 'sharp';
import { oneAtATime } from '../models/oneAtATime.ts';

interface Decoded {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

// Source text rather than a file, so that it survives bundling.
const WORKER = `
  const { parentPort, workerData } = require('node:worker_threads');
  require(workerData.library)({ buffer: workerData.bytes })
    .then((image) => parentPort.postMessage(image, [image.data.buffer]));
`;

const inTurn = oneAtATime();

async function decodeInWorker(bytes: Buffer): Promise<Sharp> {
  const library = createRequire(import.meta.url).resolve('heic-decode');
  // The library logs its errors to standard output, which belongs to the command's results.
  const options = { eval: true, execArgv: [], stdout: true, workerData: { library, bytes } };
  const worker = new Worker(WORKER, options);
  try {
    const [{ data, width, height }] = (await once(worker, 'message')) as [Decoded];
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    await worker.terminate();
  }
}

/**
 * sharp has no HEVC decoder. The WebAssembly one blocks for seconds and never frees its heap, so
 * each photo gets a thread of its own, one at a time.
 */
export const decodeHeic = (bytes: Buffer): Promise<Sharp> => inTurn(() => decodeInWorker(bytes));

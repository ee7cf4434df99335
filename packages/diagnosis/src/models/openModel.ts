import { once } from 'node:events';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import { oneAtATime } from './oneAtATime.ts';

export interface ModelInput {
  type: 'uint8' | 'float32' | 'int64';
  data: Uint8Array | Float32Array | BigInt64Array;
  dims: number[];
}
export type ModelOutputs = Record<string, Float32Array>;
export type RunModel = (inputs: Record<string, ModelInput>) => Promise<ModelOutputs>;

// One small image or sentence gains nothing from more.
const MOST_THREADS = 8;

export const runtimePath = (): string => createRequire(import.meta.url).resolve('onnxruntime-node');

// Source text rather than a file, so that it survives bundling.
const WORKER = `
  const { parentPort, workerData } = require('node:worker_threads');
  const { InferenceSession, Tensor } = require(workerData.runtime);
  const mapValues = (record, change) =>
    Object.fromEntries(Object.entries(record).map(([name, value]) => [name, change(value)]));

  InferenceSession.create(workerData.path, workerData.options).then((session) => {
    parentPort.on('message', async (inputs) => {
      try {
        const tensors = mapValues(inputs, ({ type, data, dims }) => new Tensor(type, data, dims));
        parentPort.postMessage(mapValues(await session.run(tensors), (tensor) => tensor.data));
      } catch (error) {
        parentPort.postMessage(new Error(error.message));
      }
    });
    parentPort.postMessage('ready');
  });
`;

/**
 * onnxruntime-node's `run` returns a promise but computes on the calling thread, so each model gets
 * a worker. An idle model uses no processor time and does not keep the process alive.
 */
export async function openModel(
  path: string,
  threads = Math.min(availableParallelism(), MOST_THREADS),
): Promise<RunModel> {
  // A thread that spins while it waits takes the core that requests need.
  const options = {
    intraOpNumThreads: threads,
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  };
  const workerData = { runtime: runtimePath(), path, options };
  const worker = new Worker(WORKER, { eval: true, execArgv: [], workerData });
  await once(worker, 'message');
  worker.unref();

  const run: RunModel = async (inputs) => {
    worker.ref();
    try {
      worker.postMessage(inputs);
      const [reply] = (await once(worker, 'message')) as [ModelOutputs | Error];
      if (reply instanceof Error) throw reply;
      return reply;
    } finally {
      worker.unref();
    }
  };
  const inTurn = oneAtATime();
  return (inputs) => inTurn(() => run(inputs));
}

import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { ensureFile } from './ensureFile.ts';
import { fetchModelFile, type HubFile, type ModelOptions } from './fetchModelFile.ts';
import { runtimePath } from './openModel.ts';

// The basic level of optimisation gives the same file on every processor.
const FOLD = `
  const [runtime, graph, optimizedModelFilePath] = process.argv.slice(1);
  const options = { graphOptimizationLevel: 'basic', optimizedModelFilePath, intraOpNumThreads: 1 };
  require(runtime).InferenceSession.create(graph, options);
`;

/**
 * Joins a committed graph to the hub weights that it points at, and returns the path of the result.
 * The graph rounds its weights to int8 as it loads, which takes seconds and a gigabyte that is never
 * given back. So that happens once, in a process of its own.
 */
export async function foldModel(
  graphPath: string,
  weights: HubFile,
  options: ModelOptions,
): Promise<string> {
  const graph = await readFile(graphPath);
  const version = createHash('sha256').update(graph).digest('hex').slice(0, 12);
  const stem = join(options.modelDir, `${basename(graphPath, '.onnx')}-${version}`);
  return ensureFile(`${stem}.onnx`, async (temporary) => {
    await fetchModelFile(weights, options);
    // A graph finds its weights only in its own folder.
    const copy = `${stem}.graph`;
    await writeFile(copy, graph);
    await promisify(execFile)(process.execPath, ['--eval', FOLD, runtimePath(), copy, temporary]);
    await rm(copy);
  });
}

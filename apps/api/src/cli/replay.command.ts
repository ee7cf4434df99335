import type { Diagnoser } from '@potato/diagnosis';
import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { errorMessage } from '../errors.ts';
import { caseIdSchema, caseSchema } from './case.schema.ts';
import { loadModels } from './loadModels.ts';
import { showProgress } from './progress.ts';
import { runCase } from './runCase.ts';

async function replayLine(diagnoser: Diagnoser, line: string, lineNumber: number, folder: string) {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch (error) {
    return { id: null, error: `Line ${lineNumber} is not JSON: ${errorMessage(error)}` };
  }
  const { data: given, error } = caseSchema.safeParse(json);
  if (!given) {
    const problems = error.issues.map(
      ({ path, message }) => `${path.join('.') || 'case'}: ${message}`,
    );
    const id = caseIdSchema.safeParse(json).data?.id ?? null;
    return { id, error: `Line ${lineNumber}: ${problems.join('; ')}` };
  }
  const photo = given.photo && resolve(folder, given.photo);
  return runCase(diagnoser, { ...given, photo }).catch((failure: unknown) => ({
    id: given.id,
    error: errorMessage(failure),
  }));
}

/** One case at a time, so that each `ms` is its own. A failed case is a result like any other. */
export async function replay(path: string): Promise<void> {
  const bytes = await readFile(path).catch((error: unknown) => {
    throw new Error(`Could not read the cases: ${errorMessage(error)}`);
  });
  const lines = new TextDecoder()
    .decode(bytes)
    .split(/\r\n|\r|\n/)
    .map((line, index) => ({ line: line.trim(), lineNumber: index + 1 }))
    .filter(({ line }) => line);

  const diagnoser = await loadModels();
  const progress = showProgress('Replaying', lines.length, 'cases');
  let failures = 0;
  for (const [index, { line, lineNumber }] of lines.entries()) {
    const result = await replayLine(diagnoser, line, lineNumber, dirname(path));
    if ('error' in result) failures++;
    progress.print(JSON.stringify(result));
    progress.update(index + 1);
  }
  progress.stop();
  if (failures > 0) console.error(`${failures} of ${lines.length} cases failed.`);
}

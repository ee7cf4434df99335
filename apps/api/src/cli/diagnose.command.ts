import type { Locale, Scope, Stage } from '@potato/core';
import { PhotoError } from '@potato/diagnosis';
import pLimit from 'p-limit';
import { errorMessage } from '../errors.ts';
import { describeResult } from './describeResult.ts';
import { findPhotos } from './findPhotos.ts';
import { loadModels } from './loadModels.ts';
import { showProgress } from './progress.ts';
import { runCase } from './runCase.ts';

/** One photo is decoded while the model looks at another. */
const AT_ONCE = 2;

interface DiagnoseOptions {
  scope: Scope;
  stage?: Stage;
  lang: Locale;
  json?: boolean;
}

const isNoImage = (error: unknown) =>
  error instanceof PhotoError && (error.code === 'not_an_image' || error.code === 'empty_file');

export async function diagnose(paths: string[], { json, ...options }: DiagnoseOptions) {
  const candidates = await findPhotos(paths);
  if (candidates.length === 0) throw new Error(`There are no photos in ${paths.join(', ')}.`);
  const diagnoser = await loadModels({ photosOnly: true });
  const progress = showProgress('Diagnosing', candidates.length, 'photos');

  const inTurn = pLimit(AT_ONCE);
  const outcomes = candidates.map(({ path, expected }) =>
    inTurn(runCase, diagnoser, { id: path, photo: path, ...options }).catch((error: unknown) =>
      !expected && isNoImage(error) ? null : { id: path, error: errorMessage(error) },
    ),
  );
  const counts = { passedOver: 0, failed: 0 };
  for (const [index, pending] of outcomes.entries()) {
    const outcome = await pending;
    if (!outcome) {
      counts.passedOver++;
    } else if ('error' in outcome) {
      counts.failed++;
      progress.print(json ? JSON.stringify(outcome) : `${outcome.id}\n  ${outcome.error}\n`);
    } else {
      progress.print(
        json ? JSON.stringify(outcome) : describeResult(diagnoser, outcome, options.lang),
      );
    }
    progress.update(index + 1);
  }
  progress.stop();

  const photos = candidates.length - counts.passedOver;
  if (counts.passedOver > 0) console.error(`Other files passed over: ${counts.passedOver}.`);
  if (counts.failed > 0)
    console.error(`${counts.failed} of ${photos} photos could not be diagnosed.`);
  if (counts.failed > 0 || photos === 0) process.exitCode = 1;
}

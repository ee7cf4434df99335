import { loadDiagnoser, resolveModelDir, type Diagnoser } from '@potato/diagnosis';
import { showProgress, type Progress } from './progress.ts';

const megabytes = (bytes: number) => Math.ceil(bytes / 1e6);

/** Fetches the models first if they are missing, with one bar for all their files. */
export async function loadModels({ photosOnly = false } = {}): Promise<Diagnoser> {
  const modelDir = resolveModelDir();
  const downloads = new Map<string, { received: number; total: number }>();
  const sum = (of: 'received' | 'total') =>
    megabytes([...downloads.values()].reduce((bytes, download) => bytes + download[of], 0));
  let bar: Progress | undefined;

  return loadDiagnoser({
    modelDir,
    photosOnly,
    onProgress({ file, ...download }) {
      if (!bar) console.error(`Fetching the models into ${modelDir}. This happens once.`);
      const isNew = !downloads.has(file);
      downloads.set(file, download);
      if (isNew) {
        bar?.stop();
        bar = showProgress('Fetching', sum('total'), 'MB');
      }
      bar?.update(sum('received'));
    },
  }).finally(() => bar?.stop());
}

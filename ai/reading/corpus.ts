import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export interface CorpusLine {
  causes: string[];
  /** `fact`, `-fact` for denied, `~fact` for doubted, and `?intent`. */
  labels: string[];
  text: string;
}

const folder = join(import.meta.dirname, 'corpus');

const listed = (column: string, separator: string): string[] =>
  column.split(separator).filter((item) => item !== '-' && item !== '');

export function readCorpus(): CorpusLine[] {
  return readdirSync(folder)
    .flatMap((file) => readFileSync(join(folder, file), 'utf8').trim().split('\n'))
    .map((line) => {
      const [causes = '', labels = '', text = ''] = line.split(' | ');
      return { causes: listed(causes, '/'), labels: listed(labels, ' '), text };
    });
}

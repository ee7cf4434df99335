import { SingleBar } from 'cli-progress';

export interface Progress {
  update(done: number): void;
  /** Prints to standard output without tearing the bar. */
  print(text: string): void;
  stop(): void;
}

/** Drawn on standard error, and only when that is a terminal. */
export function showProgress(title: string, total: number, unit: string): Progress {
  const bar = new SingleBar({
    format: `${title} [{bar}] {value}/{total} ${unit}`,
    barsize: 24,
    clearOnComplete: true,
    linewrap: true,
    forceRedraw: true,
  });
  bar.start(total, 0);
  return {
    update: (done) => bar.update(done),
    print(text) {
      if (process.stderr.isTTY) process.stderr.write('\r\x1b[K');
      process.stdout.write(`${text}\n`);
    },
    stop: () => bar.stop(),
  };
}

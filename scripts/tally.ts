import { z } from 'zod';

/** The part of the JSON report that vitest and jest share. */
export const reportSchema = z.object({
  testResults: z.array(
    z.object({
      name: z.string(),
      assertionResults: z.array(z.object({ fullName: z.string(), status: z.string() })),
    }),
  ),
});

export interface SuiteRun {
  title: string;
  succeeded: boolean;
  /** Missing when the runner crashed. */
  report?: z.infer<typeof reportSchema>;
}

/** Some tests are for one database only, so a test counts as skipped when no run has run it. */
export function tally(runs: SuiteRun[]) {
  const tests = runs.flatMap(({ title, succeeded, report }) => {
    const results = (report?.testResults ?? []).flatMap(({ name, assertionResults }) =>
      assertionResults.map(({ fullName, status }) => ({ id: `${name}: ${fullName}`, status })),
    );
    // A failed import, hook or runner may leave no failed test behind.
    const isUnexplained = !succeeded && !results.some(({ status }) => status === 'failed');
    return isUnexplained ? [...results, { id: title, status: 'failed' }] : results;
  });
  const idsOf = (wanted: string) =>
    tests.filter(({ status }) => status === wanted).map(({ id }) => id);
  const [passed, failed] = [idsOf('passed'), idsOf('failed')];
  const ran = new Set([...passed, ...failed]);
  const skipped = [...new Set(tests.map(({ id }) => id))].filter((id) => !ran.has(id));
  return { passed, failed, skipped };
}

import { expect, it } from 'vitest';
import { tally } from './tally.ts';

const run = (succeeded: boolean, statuses: Record<string, string>) => ({
  title: 'Suite',
  succeeded,
  report: {
    testResults: [
      {
        name: 'file',
        assertionResults: Object.entries(statuses).map(([fullName, status]) => ({
          fullName,
          status,
        })),
      },
    ],
  },
});

it('counts a test as skipped only when no run has run it', () => {
  const runs = [
    run(true, { embedded: 'passed', postgres: 'skipped', never: 'skipped' }),
    run(true, { embedded: 'skipped', postgres: 'passed', never: 'pending' }),
  ];
  expect(tally(runs)).toEqual({
    passed: ['file: embedded', 'file: postgres'],
    failed: [],
    skipped: ['file: never'],
  });
});

it('counts a failed run once, also when it names no failed test', () => {
  expect(tally([run(false, { one: 'failed' })]).failed).toEqual(['file: one']);
  expect(tally([run(false, { one: 'passed' })]).failed).toEqual(['Suite']);
  expect(tally([{ title: 'Crashed', succeeded: false }]).failed).toEqual(['Crashed']);
});

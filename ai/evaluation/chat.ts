// The chat's figures. With --tuning it uses the cases that may be tuned on, and lists the misses.
import { join } from 'node:path';
import { LOCALES } from '@potato/core';
import { loadDiagnoser, resolveModelDir } from '@potato/diagnosis';
import { range } from 'es-toolkit';
import { sharedPath } from '../../testing/shared.ts';
import { Chat, chatCaseSchema, readLines } from './chatCases.ts';
import { percent } from './figures.ts';
import { interview, sheetSchema } from './simulatedGrower.ts';

const RUNS_PER_SHEET = 4;
const SURE = 80;

const tuning = process.argv.includes('--tuning');
const ownCases = (name: string) =>
  join(import.meta.dirname, 'cases', `${name}${tuning ? 'tuning' : 'held-out'}.jsonl`);
const diagnoser = await loadDiagnoser({ modelDir: resolveModelDir() });

const share = <Item>(items: Item[], holds: (item: Item) => boolean): string =>
  percent(items.filter(holds).length, items.length);

async function reportCases(title: string, path: string): Promise<void> {
  const results = [];
  for (const chatCase of readLines(path, chatCaseSchema)) {
    const chat = new Chat(diagnoser, chatCase);
    for (const message of chatCase.messages) await chat.send(message);
    const { findings } = chat;
    const right = chatCase.expect.some((label) => label === findings[0]?.label);
    if (tuning && !right)
      console.log(`  missed ${chatCase.id}: ${chatCase.expect.join('/')} as ${findings[0]?.name}`);
    results.push({ ...chatCase, findings, right });
  }
  console.log(`${title}: right cause first ${share(results, ({ right }) => right)}`);
  for (const locale of LOCALES) {
    console.log(
      `  ${locale}: ${share(
        results.filter(({ lang }) => lang === locale),
        ({ right }) => right,
      )}`,
    );
  }
  const sure = results.filter(({ findings }) => (findings[0]?.confidence ?? 0) >= SURE);
  console.log(`  right when shown at ${SURE}% or more: ${share(sure, ({ right }) => right)}`);
  const blight = results.filter(({ expect }) => expect.join() === 'late_blight');
  const listed = share(blight, ({ findings }) =>
    findings.some(({ label }) => label === 'late_blight'),
  );
  console.log(`  true late blight among the three findings: ${listed}`);
}

if (tuning) {
  await reportCases('Forum-like cases', ownCases('threads-'));
} else {
  await reportCases('Reported cases', sharedPath('cases/reported.jsonl'));
  await reportCases('Written cases', sharedPath('cases/written.jsonl'));
}
await reportCases('Fresh cases', ownCases(''));

const interviews: boolean[] = [];
for (const sheet of readLines(ownCases('sheets-'), sheetSchema)) {
  for (const run of range(RUNS_PER_SHEET)) {
    interviews.push((await interview(diagnoser, sheet, run)).findings[0]?.label === sheet.cause);
  }
}
console.log(`Simulated grower: right within five questions ${share(interviews, Boolean)}`);

import { expect, it } from 'vitest';
import { z } from 'zod';
import { CAUSE_IDS } from '../../packages/diagnosis/src/ids.ts';
import { readData } from '../../packages/diagnosis/src/knowledge/readData.ts';
import { INTENTS } from '../../packages/diagnosis/src/reading/reading.ts';
import { knowledge } from '../../packages/diagnosis/testing/cases.ts';
import { readCorpus } from './corpus.ts';

const facts = [...knowledge.facts.keys()];

it('labels the corpus with every fact, intent and cause, and with nothing else', () => {
  const lines = readCorpus();
  const labels = new Set(
    lines.flatMap((line) => line.labels.map((label) => label.replace(/^[-~]/, ''))),
  );
  expect(labels).toEqual(new Set([...facts, ...INTENTS.map((intent) => `?${intent}`)]));
  expect(new Set(lines.flatMap(({ causes }) => causes))).toEqual(new Set(CAUSE_IDS));
});

it('ships a reader that knows only facts of the knowledge base', () => {
  const trained = readData('models/reading/reader.json', z.object({ facts: z.array(z.string()) }));
  expect(facts).toEqual(expect.arrayContaining(trained.facts));
});

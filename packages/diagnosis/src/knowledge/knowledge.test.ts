import { LOCALES } from '@potato/core';
import { flattenObject } from 'es-toolkit';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { knowledge } from '../../testing/cases.ts';
import { readData } from './readData.ts';

it('ends each cause with a situation that always applies', () => {
  for (const { id, situations } of knowledge.causes) {
    const { part, stages, given, without } = situations.at(-1)!;
    expect({ id, part, stages, given, without }).toEqual({ id, given: [], without: [] });
    expect(new Set(situations.map((situation) => situation.id)).size).toBe(situations.length);
  }
});

it('gives no dose and never calls anything safe', () => {
  const texts = Object.entries(flattenObject({ ...knowledge.causes })).filter(([path]) =>
    path.endsWith('.en'),
  );
  expect(texts.length).toBeGreaterThan(1000);
  expect(texts.filter(([, text]) => /\bsafe\b|no risk|\d ?(ml|g|kg|l)\b/i.test(text))).toEqual([]);
});

it.each(LOCALES)('has every phrase in %s, with the same blanks', (locale) => {
  const blanks = (file: string) =>
    Object.entries(flattenObject(readData(`phrases/${file}.yaml`, z.looseObject({})))).map(
      ([key, text]) => [key, text.match(/\{\{\w+\}\}/g)?.sort()],
    );
  expect(blanks(locale)).toEqual(blanks('en'));
});

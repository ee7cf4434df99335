import { CONTEXT_TAGS, messageInputSchema, type Locale } from '@potato/core';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { anyCase, caseOf, knowledge, seeded, sightOf, week } from '../../testing/cases.ts';
import { createDiagnoser } from '../createDiagnoser.ts';
import type { Diagnoser } from '../diagnoser.ts';
import { resolveModelDir } from '../models/modelDir.ts';
import { loadReader } from '../reading/loadReader.ts';
import type { Reader } from '../reading/reading.ts';
import { FIRM, type Evidence } from '../weighing/evidence.ts';
import { UnknownAnswerError } from './takeAnswer.ts';

let reader: Reader;
let diagnoser: Diagnoser;

beforeAll(async () => {
  reader = await loadReader(knowledge, { modelDir: resolveModelDir() });
  diagnoser = createDiagnoser(
    knowledge,
    { see: () => Promise.reject(new Error('These cases have no photo')) },
    reader,
  );
});

async function talk(start: Evidence, messages: (string | object)[], locale: Locale = 'en') {
  const voice = { locale, units: 'C' } as const;
  let turn = diagnoser.openChat(start, voice);
  for (const message of messages) {
    turn = await diagnoser.chat(
      turn.evidence,
      messageInputSchema.parse(typeof message === 'string' ? { text: message } : message),
      voice,
    );
  }
  return {
    ...turn,
    ...diagnoser.presentChat(turn.evidence, voice),
    first: turn.verdict.findings[0]!,
  };
}

async function firmFacts(text: string) {
  const { facts } = await reader.read(text, null);
  return Object.fromEntries(
    Object.entries(facts).flatMap(([fact, { value, certainty }]) =>
      certainty >= FIRM ? [[fact, value]] : [],
    ),
  );
}

const blackened = caseOf({
  sight: sightOf({ late_blight: 0.9, early_blight: 0.1 }, { blackened: 0.9 }),
  stage: 'vegetative',
});
const afterFrost = { ...blackened, weather: week({ tMin: 7 }, { 2: { tMin: -3 } }) };

describe('the reader', () => {
  it.each([
    ['we had a frost last night', { frost_night: 'yes' }],
    ['we had a frost and the leaves are pale', { frost_night: 'yes' }],
    ['we had no frost last night', { frost_night: 'no' }],
    ['had to scrape the car on Tuesday', { frost_night: 'yes' }],
    ['it got down to 27F', { frost_night: 'yes' }],
    ['no white mould but it keeps spreading', { white_mould: 'no', spreading: 'yes' }],
    ['el vecino aplicó tordon al lado', { auxin_product: 'yes', sprayed_nearby: 'yes' }],
    ['não tem mofo branco', { white_mould: 'no' }],
    ['patton ke neeche safed rui hai', { white_mould: 'yes' }],
    ['कई दिन से घना कोहरा है', { humid_weather: 'yes' }],
  ])('reads "%s"', async (text, facts) => expect(await firmFacts(text)).toMatchObject(facts));

  it.each([
    'frost is forecast for Friday',
    'could it be frost?',
    'पाला पड़ रहा है, दिन भर कोहरा रहता है',
    'está todo quemado',
  ])('takes no frost from "%s"', async (text) =>
    expect((await firmFacts(text)).frost_night).not.toBe('yes'),
  );

  it('reads the same whatever the case, accents and spacing', async () => {
    expect(await reader.read('  NAO  TEM MOFO\nBRANCO ', null)).toEqual(
      await reader.read('não tem mofo branco', null),
    );
  });
});

describe('a conversation', () => {
  it('opens with the mould question, takes typed answers, and says what changed and why', async () => {
    expect((await talk(afterFrost, [])).question?.id).toBe('white_mould');
    const { first, reply, revised } = await talk(afterFrost, ['nope', 'no']);
    expect([first.label, revised]).toEqual(['frost', true]);
    expect(reply).toMatch(/from late blight to frost damage.*−3\u00a0°C on 4 January/);
  });

  it.each([
    ['es', ['anoche heló, había escarcha en el pasto', 'no tiene moho blanco y no ha avanzado']],
    ['hi', ['कल रात पाला पड़ा, सुबह पत्तों पर बर्फ जमी थी', 'सफेद फफूंद नहीं है और फैल भी नहीं रहा']],
  ] as const)('changes the diagnosis in %s', async (locale, messages) => {
    expect((await talk(blackened, [...messages], locale)).first.label).toBe('frost');
  });

  it('keeps blight first when only a frost is reported, and repeats the temperature', async () => {
    const { first, reply } = await talk(blackened, ['it was -2C three nights ago']);
    expect(first.label).toBe('late_blight');
    expect(reply).toContain('(−2\u00a0°C, 3 nights ago)');
  });

  it('lets a tap correct a fact', async () => {
    const { first, facts } = await talk(afterFrost, [
      'no',
      'no',
      { answer: { questionId: 'white_mould', value: 'yes' } },
    ]);
    expect(first.label).toBe('late_blight');
    expect(facts.find(({ id }) => id === 'white_mould')?.value).toBe('yes');
  });

  it('lets a second answer to a choice replace the first', async () => {
    const { facts } = await talk(
      caseOf({}),
      ['hollows', 'strips'].map((value) => ({ answer: { questionId: 'pattern', value } })),
    );
    expect(facts.map(({ id }) => id)).toEqual(['strips']);
    expect(() => diagnoser.answer(caseOf({}), { questionId: 'pattern', value: 'yes' })).toThrow(
      UnknownAnswerError,
    );
  });

  it('opens an empty case with options, and words their question once', async () => {
    const opening = await talk(caseOf({}), []);
    const { text } = opening.question!;
    expect(opening.reply).not.toContain(text);
    expect((await talk(caseOf({}), ['xqzt vbnk'])).reply).toContain(text);
    expect((await talk(caseOf({}), ['xqzt vbnk', 'xqzt vbnk'])).reply).not.toContain(text);
  });

  it('sums up "none of these", and keeps each as a fact', async () => {
    const answer = { questionId: 'recent_weather', value: 'none' };
    const { reply, facts } = await talk(caseOf({}), [{ answer }]);
    expect(reply).toMatch(/^None of those/);
    expect(facts.map(({ id, value }) => [id, value])).toContainEqual(['frost_night', 'no']);
  });

  it('counts the same words once', async () => {
    const words = 'the leaves are cupped and the stems twisted';
    expect((await talk(caseOf({}), [words, words])).revised).toBe(false);
  });

  it('starts its own follow-up for each chip, which proves nothing', async () => {
    const turns = await Promise.all(
      CONTEXT_TAGS.map((tag) => talk(blackened, [{ contextTags: [tag] }])),
    );
    expect(turns.map(({ question }) => question?.id)).toEqual([
      'frost_night',
      'strong_wind',
      'sprayed_nearby',
      'compacted',
    ]);
    expect(turns.flatMap(({ facts }) => facts)).toEqual([]);
  });

  it.each([
    ['will they come back?', /shoot again/],
    ['how many ml per litre should I mix?', /Follow the label/],
    ['I got some of the spray in my eyes and they burn', /^Call a doctor/],
    ['why do you think so?', /−3\u00a0°C on 4 January/],
    ['could it be early blight?', /early blight is unlikely|I give early blight/],
    ['could it be a virus?', /virus Y/],
    ['Белу Болуту', /didn't follow|could not connect/],
    ['xqzt vbnk', /didn't follow|could not connect/],
  ])('answers "%s"', async (text, reply) => {
    const turn = await talk(afterFrost, ['no', 'no', text]);
    expect(turn.reply).toMatch(reply);
    expect(turn.first.label).toBe('frost');
  });

  it('does not advise against spraying while blight is unchecked', async () => {
    const { reply, first } = await talk(
      caseOf({}, { blackened: 'yes', frost_night: 'yes', sudden: 'yes' }),
      ['should I spray?'],
    );
    expect([first.label, first.urgency]).toEqual(['frost', 'MEDIUM']);
    expect(reply).toContain('keep up your blight protection');
  });

  it('comes back to the mould check that a chip interrupted', async () => {
    const { question } = await talk(blackened, [{ contextTags: ['wind'] }, 'no', 'no']);
    expect(question?.id).toBe('white_mould');
  });

  it('warns of poisonous berries on a healthy plant', async () => {
    const healthy = caseOf({ sight: sightOf({ healthy: 0.95, pvy: 0.05 }) }, { berries: 'yes' });
    const { reply, first } = await talk(healthy, ['can I eat them?']);
    expect([first.label, first.suspect]).toEqual(['healthy', 'berries']);
    expect(reply).toMatch(/poison/);
  });

  it('does not settle on frost from the word pala', async () => {
    const { verdict } = await talk(caseOf({}), ['पाला पड़ गया, पत्ते काले हो गए'], 'hi');
    expect(verdict.findings[0]!.confidence).toBeLessThan(80);
    expect(verdict.findings.map(({ label }) => label)).toContain('late_blight');
  });

  it('never asks a question twice, not even as an option, and comes to an end', async () => {
    const voice = { locale: 'en', units: 'C' } as const;
    const property = fc.asyncProperty(
      anyCase,
      fc.infiniteStream(fc.nat()),
      async (start, picks) => {
        const asked: string[] = [];
        let { evidence } = diagnoser.openChat(start, voice);
        for (let question; (question = diagnoser.presentChat(evidence, voice).question);) {
          const about = [question.id, ...question.options.map(({ value }) => value)];
          expect(asked.filter((id) => about.includes(id))).toEqual([]);
          expect(asked.push(question.id)).toBeLessThan(10);
          const { value } = question.options[picks.next().value % question.options.length]!;
          ({ evidence } = await diagnoser.chat(
            evidence,
            messageInputSchema.parse({ answer: { questionId: question.id, value } }),
            voice,
          ));
        }
      },
    );
    await fc.assert(property, { ...seeded, numRuns: 25 });
  });
});

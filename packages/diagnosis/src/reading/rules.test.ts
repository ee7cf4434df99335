import { expect, it } from 'vitest';
import { knowledge } from '../../testing/cases.ts';
import { findDaysAgo } from './daysAgo.ts';
import { gloss } from './gloss.ts';
import { causeFinder } from './namedCause.ts';
import { normalise } from './normalise.ts';
import { passagesOf } from './passages.ts';
import { findTemperatures } from './temperatures.ts';

it.each([
  ['it was −2°C', [-2]],
  ['28F at dawn, 95 °F later', [-2, 35]],
  ['got down to 28 overnight', [-2]],
  ['it hit 104 twice', [40]],
  ['the tunnel peaked at 46.', [46]],
  ['hizo 38 grados', [38]],
  ['3 bajo cero', [-3]],
  ['deu 2 graus negativos', [-2]],
  ['mínima de 1,2ºC', [1]],
  ['रात में तापमान २ डिग्री', [2]],
  ['minus 4 last night', [-4]],
  ['It was 40 degrees and the low leaves scorched', [40]],
  ['Highs of 38 and lows of 24', [38, 24]],
  ['it has hit 2 fields so far', []],
  ['dose para 1 hectare', []],
  ['No frost, it has been 25 degrees', [25]],
  ['2-3 days, on 40 acres, hit 30 plants', []],
  ['he sprayed 2,4-D and 10-20-20', []],
])('reads the temperatures in "%s"', (text, expected) => {
  expect(findTemperatures(normalise(text)).map(({ celsius }) => Math.round(celsius))).toEqual(
    expected,
  );
});

it.each([
  ['three nights ago', 3],
  ['a couple of days back', 2],
  ['hace dos semanas', 14],
  ['há 4 dias', 4],
  ['तीन दिन पहले', 3],
  ['parso pala pada', 2],
  ['last night', 1],
  ['the day before yesterday', 2],
  ['for three days', null],
])('reads when "%s" was', (text, days) => expect(findDaysAgo(normalise(text))).toBe(days));

it.each([
  ['2,4-D', 'hormonal'],
  ['Gramoxon', 'contact'],
  ['round up', 'glyphosate'],
  ['atrasina', 'residual'],
  ['पैराक्वाट', 'contact'],
])('knows the group of %s', (name, group) => expect(gloss(normalise(name))).toContain(`(${group}`));

it.each([
  ['Could it be EARLY blight?', 'early_blight'],
  ['is it blight or frost', 'late_blight'],
  ['será requeima?', 'late_blight'],
  ['todo quemado', null],
  ['पाला पड़ा', null],
])('finds the cause named in "%s"', (text, cause) =>
  expect(causeFinder(knowledge)(normalise(text))).toBe(cause),
);

it('cuts a long message into passages and loses no word', () => {
  const text = 'the tops went black and then some more words. '.repeat(40).trim();
  const passages = passagesOf(text);
  expect(Math.max(...passages.map((passage) => passage.split(' ').length))).toBeLessThanOrEqual(60);
  expect(passages.join(' ')).toBe(text);
});

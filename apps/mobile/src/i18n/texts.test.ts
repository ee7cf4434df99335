import { LOCALES } from '@potato/core';
import { resources } from './index.ts';

/** Each key with the placeholders in its text, such as "chat.tooLong {{max}}". */
const outline = (texts: object, path = ''): string[] =>
  Object.entries(texts)
    .flatMap(([key, text]) =>
      typeof text === 'string'
        ? [
            `${path}${key} ${text.trim() ? (text.match(/{{\w+}}/g) ?? []).sort().join('') : 'EMPTY'}`,
          ]
        : outline(text, `${path}${key}.`),
    )
    .sort();

it.each(LOCALES)('%s has every text, with the placeholders of the English one', (locale) => {
  const texts = outline(resources[locale].translation);
  expect(texts).toEqual(outline(resources.en.translation));
  expect(texts.filter((text) => text.endsWith('EMPTY'))).toEqual([]);
});

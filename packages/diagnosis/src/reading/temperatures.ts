import { fahrenheitToCelsius } from '@potato/core';

export interface Temperature {
  celsius: number;
  /** Where its words end in the text. */
  end: number;
}

const NUMBER = new RegExp(
  [
    /(?<minus>(?<![\d\w])-|\b(?:minus|menos|mainas) |माइनस )?(?<![\d.,])(?<digits>\d{1,3}(?:[.,]\d)?)(?!\d)/,
    /(?<degrees> ?°| ?(?:degrees?|degs?|digree|digri|grados?|graus?)\b| ?डिग्री)?/,
    /(?: ?(?<unit>celsius|centigrad\w+|fahrenheit|c|f)\b)?/,
    /(?<below> (?:below(?: zero| freezing)?|bajo cero|negativos?|abaixo de zero)\b)?/,
  ]
    .map(({ source }) => source)
    .join(''),
  'g',
);
/** What stands before a number that is a temperature though it has no unit. */
const BARE_CUE =
  /(\b(down to|dropped to|dipped to|fell to|climbed to|(peaked|maxed|topped)( out)? at|(lows?|highs?) (of|was|were)|read|showed|hit|temps?|temperatur[ea]s?|thermometers?|termometro|minima|maxima|bajo a|marco|marcou|caiu pra|tapman)|तापमान|पारा)( \S{1,6})? $/;
/** What may follow it. Any other word is likely to be a thing that it counts. */
const BARE_END =
  /^($|[.,;!?)।]|-\d| (at|in|on|for|last|this|all|and|but|or|twice|here|overnight|yesterday|today|en|de|y|anoche|ayer|na|no|e|ontem|tha|hai|tak)\b| (था|है|तक|पर))/;
/** English speakers who write of cold, and not of heat, mean Fahrenheit by 28. */
const COLD_IN_ENGLISH =
  /(?<!\b(?:no|not|never|any|without) (?:a )?)\b(down to|dropped to|dipped|fell to|lows? (of|was|were)|froze\w*|frost\w*|freez\w*|ice|cold|chilly|dawn)\b/;
const HEAT_IN_ENGLISH = /\b(hot|heat\w*|highs?|warm|baking|scorching)\b/;

const HOTTEST_CELSIUS = 52;
const COLDEST_FAHRENHEIT = 18;

/** Finds temperatures in normalised text, in °C, °F or bare. */
export function findTemperatures(text: string): Temperature[] {
  return [...text.matchAll(NUMBER)].flatMap(({ 0: words, index, groups = {} }) => {
    const { minus, digits = '', degrees, unit, below } = groups;
    const end = index + words.length;
    const bare = !(degrees ?? unit ?? below);
    const cued = minus ?? BARE_CUE.test(text.slice(0, index));
    if (bare && (!cued || !BARE_END.test(text.slice(end)))) return [];
    const value = Number(digits.replace(',', '.')) * ((minus ?? below) ? -1 : 1);
    const fahrenheit = unit
      ? unit.startsWith('f')
      : value > HOTTEST_CELSIUS ||
        (value >= COLDEST_FAHRENHEIT && COLD_IN_ENGLISH.test(text) && !HEAT_IN_ENGLISH.test(text));
    const celsius = fahrenheit ? fahrenheitToCelsius(value) : value;
    return celsius > HOTTEST_CELSIUS ? [] : [{ celsius, end }];
  });
}

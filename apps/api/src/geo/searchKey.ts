import { foldText } from '@potato/core';
import { deburr } from 'es-toolkit';

/** "St. John's", "saint johns" and "ST JOHNS" are one name. */
export const searchKey = (name: string): string =>
  deburr(foldText(name))
    .replace(/['’‘`ʻ.\u200c\u200d]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .replace(/\bst(?= )/g, 'saint')
    .trim();

const SOUNDS: [RegExp, string][] = [
  [/ph|फ/g, 'f'],
  [/[कखq]/g, 'k'],
  [/[गघ]/g, 'g'],
  [/[चछ]/g, 'c'],
  [/[जझz]/g, 'j'],
  [/[टठतथ]/g, 't'],
  [/[डढदध]/g, 'd'],
  [/[ङञणनमm]|\u0901|\u0902/g, 'n'],
  [/प/g, 'p'],
  [/[बभ]/g, 'b'],
  [/[रऋ]|\u0943/g, 'r'],
  [/[लळ]/g, 'l'],
  [/[वw]/g, 'v'],
  [/[शषस]/g, 's'],
  [/x/g, 'ks'],
  [/[^bcdfgjklnprstv]/g, ''],
  [/(.)\1+/g, '$1'],
];

/** Indian names are spelt many ways, and few are listed in Devanagari; their consonants stay the same. */
export const soundKey = (key: string): string =>
  SOUNDS.reduce((sound, [letters, consonant]) => sound.replace(letters, consonant), key);

import { foldText } from '@potato/core';

const DEVANAGARI_ZERO = 0x966;

/** One spelling for case, accents, digits, minus and degree signs, and for the many ways to type 2,4-D. */
export const normalise = (text: string): string =>
  foldText(text.replaceAll('º', '°'))
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    .replace(/[−–]/g, '-')
    .replace(/[‘’']/g, '')
    .replace(/\b2[-,. ]{0,2}4[- ]?(d\b|डी)/g, '24d')
    .replace(/\bround[- ]up\b/g, 'roundup');

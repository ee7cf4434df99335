import { foldText } from '@potato/core';

const DEVANAGARI_ZERO = 0x966;
/** The reader never learnt these, and would find meanings in them at random. */
const OTHER_SCRIPTS = /[^\P{L}\p{Script=Latin}\p{Script=Devanagari}]+/gu;

/** One spelling for case, accents, digits, minus and degree signs, and for the many ways to type 2,4-D. */
export const normalise = (text: string): string =>
  foldText(text.replaceAll('º', '°'))
    .replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO))
    .replace(OTHER_SCRIPTS, '...')
    .replace(/[−–]/g, '-')
    .replace(/[‘’']/g, '')
    .replace(/\b2[-,. ]{0,2}4[- ]?(d\b|डी)/g, '24d')
    .replace(/\bround[- ]up\b/g, 'roundup');

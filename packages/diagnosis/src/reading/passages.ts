import { chunk } from 'es-toolkit';

/** The reader was trained on messages of up to about this many words. */
const MOST_WORDS = 60;
const LONGEST_WORD = 30;

/** Cuts a long message between sentences, or between words where it has no full stops. */
export function passagesOf(text: string): string[] {
  const sentences = text
    .split(/(?<=[.!?।]) /)
    .flatMap((sentence) => chunk(sentence.split(' '), MOST_WORDS));
  const passages: string[][] = [];
  for (const words of sentences) {
    const last = passages.at(-1);
    if (last && last.length + words.length <= MOST_WORDS) last.push(...words);
    else passages.push(words);
  }
  return passages.map((words) => words.map((word) => word.slice(0, LONGEST_WORD)).join(' '));
}

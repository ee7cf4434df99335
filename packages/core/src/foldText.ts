/** For matching without case or Latin accents. Devanagari keeps its vowel signs, but not the optional nukta. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|\u093c/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

const NUMBER_WORDS = [
  'a an one un una uno um uma ek एक',
  'two couple dos par dois duas do दो',
  'three few tres teen tin तीन',
  'four cuatro quatro char चार',
  'five cinco panch paanch पांच पाँच',
  'six seis chhe छह',
  'seven siete sete saat सात',
  'eight ocho oito aath आठ',
  'nine nueve nove nau नौ',
  'ten diez dez das दस',
].map((words) => words.split(' '));

const SPANS = [
  { days: 1, words: 'days?|nights?|mornings?|dias?|noches?|noites?|din|raa?t|दिन|रात' },
  { days: 7, words: 'weeks?|semanas?|haft[ae]|हफ्त[ाे]|सप्ताह' },
  { days: 30, words: 'months?|mes(?:es)?|mahin[ae]|महीन[ाे]' },
].map(({ days, words }) => {
  const span = `(\\S+)(?: of| de)? (?:${words})`;
  return {
    days,
    pattern: new RegExp(
      `${span} (?:ago|back|atras|pa?e?hle|पहले)|\\b(?:hace|ha|faz) (?:un )?${span}`,
    ),
  };
});

const NAMED_DAYS = [
  {
    days: 2,
    pattern:
      /night before last|day before yesterday|\b(anteanoche|antenoche|anteayer|antier|anteontem|parso)|परसों/,
  },
  { days: 1, pattern: /last night|yesterday|\b(anoche|ayer|ontem|kal raa?t)\b|कल रात/ },
];

/** How long ago a clause of normalised text says that something happened. */
export function findDaysAgo(clause: string): number | null {
  for (const { days, pattern } of SPANS) {
    const [, before, after] = pattern.exec(clause) ?? [];
    const word = before ?? after ?? '';
    const count = Number(word) || NUMBER_WORDS.findIndex((words) => words.includes(word)) + 1;
    if (count > 0) return count * days;
  }
  return NAMED_DAYS.find(({ pattern }) => pattern.test(clause))?.days ?? null;
}

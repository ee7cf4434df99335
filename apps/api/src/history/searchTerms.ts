import { foldText, LABELS, REJECT_REASONS, RISK_LABELS, SUSPECTS, type Locale } from '@potato/core';
import type { Diagnoser } from '@potato/diagnosis';
import { alertTitle } from '../alerts/presentAlert.ts';

const MAX_WORDS = 12;

/**
 * Names are stored as ids and worded when read, so each searched word is turned into the ids whose
 * names hold it. An item matches when every word is in its own name or in its field's.
 */
export function searchTerms(
  diagnoser: Diagnoser,
  fields: { id: string; name: string }[],
  search: string,
  locale: Locale,
) {
  const words = foldText(search).split(' ').filter(Boolean).slice(0, MAX_WORDS);
  return words.map((word) => {
    const holdsWord = (name: string) => foldText(name).includes(word);
    return {
      causes: [...LABELS, ...SUSPECTS].filter((id) => holdsWord(diagnoser.nameOf(id, locale))),
      rejectReasons: REJECT_REASONS.filter((reason) =>
        holdsWord(diagnoser.presentRejection(reason, locale).message),
      ),
      risks: RISK_LABELS.filter((risk) => holdsWord(alertTitle(risk, locale))),
      fieldIds: fields.filter(({ name }) => holdsWord(name)).map(({ id }) => id),
    };
  });
}

export type SearchTerm = ReturnType<typeof searchTerms>[number];

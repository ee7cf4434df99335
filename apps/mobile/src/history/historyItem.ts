import { foldText, type Alert, type Analysis, type HistoryItem, type Urgency } from '@potato/core';
import { t } from 'i18next';
import type { HistoryFilter } from '../../services/history.api.ts';
import { findingName } from '../i18n/findingName.ts';

export const recordOf = (item: HistoryItem): Analysis | Alert =>
  item.kind === 'alert' ? item.alert : item.analysis;

export const urgencyOf = (item: HistoryItem): Urgency | undefined =>
  item.kind === 'alert' ? item.alert.urgency : item.analysis.findings[0]?.urgency;

export function titleOf(item: HistoryItem): string {
  if (item.kind === 'alert') return item.alert.title;
  const { findings, status } = item.analysis;
  if (findings[0]) return findingName(findings[0]);
  return t(
    status === 'unevaluable' || status === 'failed' ? 'result.notDiagnosed' : 'history.underWay',
  );
}

/** Every word searched for must be in the item's title or its field's name. */
export const matches =
  ({ q = '', fieldId, urgency }: HistoryFilter) =>
  (item: HistoryItem): boolean => {
    const record = recordOf(item);
    const names = foldText(`${titleOf(item)} ${record.fieldName ?? ''}`);
    return (
      (!fieldId || record.fieldId === fieldId) &&
      (!urgency || urgencyOf(item) === urgency) &&
      foldText(q)
        .split(' ')
        .every((word) => names.includes(word))
    );
  };

import type { Finding } from '@potato/core';
import { t } from 'i18next';

/** A finding outside the catalogue is never shown as a firm answer. */
export function findingName(finding: Pick<Finding, 'label' | 'suspect' | 'name'>): string {
  if (finding.label !== 'uncertain') return finding.name;
  return finding.suspect ? t('common.notSureMaybe', { name: finding.name }) : t('common.notSure');
}

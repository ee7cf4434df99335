import type { Analysis } from '@potato/core';
import { t } from 'i18next';
import { findingName } from './findingName.ts';

/** What the diagnosis was before an answer or the chat changed it. */
export const revisionNote = (previous: NonNullable<Analysis['previous']>): string =>
  t('result.previous', {
    name: findingName(previous),
    confidence: previous.confidence,
    urgency: t(`common.urgency.${previous.urgency}`),
  });

import type { Finding, Locale, Urgency } from '@potato/core';
import type { Diagnoser } from '@potato/diagnosis';
import type { CaseResult } from './runCase.ts';

const WORDS: Record<Locale, Record<Urgency | 'actToday' | 'or', string>> = {
  en: {
    URGENT: 'URGENT',
    MEDIUM: 'MEDIUM PRIORITY',
    MONITOR: 'MONITOR',
    NONE: 'NO TREATMENT NEEDED',
    actToday: 'ACT TODAY',
    or: 'Or',
  },
  es: {
    URGENT: 'URGENTE',
    MEDIUM: 'PRIORIDAD MEDIA',
    MONITOR: 'VIGILAR',
    NONE: 'NO NECESITA TRATAMIENTO',
    actToday: 'ACTÚE HOY',
    or: 'O bien',
  },
  pt: {
    URGENT: 'URGENTE',
    MEDIUM: 'PRIORIDADE MÉDIA',
    MONITOR: 'MONITORAR',
    NONE: 'NÃO PRECISA DE TRATAMENTO',
    actToday: 'AJA HOJE',
    or: 'Ou',
  },
  hi: {
    URGENT: 'तुरंत कदम उठाएँ',
    MEDIUM: 'मध्यम प्राथमिकता',
    MONITOR: 'नज़र रखें',
    NONE: 'उपचार की ज़रूरत नहीं',
    actToday: 'आज ही कदम उठाएँ',
    or: 'या',
  },
};

function headline({ name, confidence, urgency, actToday }: Finding, locale: Locale): string {
  const words = WORDS[locale];
  return [name, `${confidence}%`, words[urgency], actToday && words.actToday]
    .filter(Boolean)
    .join(' · ');
}

function linesOf(diagnoser: Diagnoser, result: CaseResult, locale: Locale) {
  if (result.rejectReason) {
    const { message, tips } = diagnoser.presentRejection(result.rejectReason, locale);
    return [message, ...tips.map((tip) => `- ${tip}`)];
  }
  return result.findings.flatMap((finding, rank) =>
    rank === 0
      ? [headline(finding, locale), finding.symptoms, finding.recommendation, finding.reporting]
      : [`${WORDS[locale].or}: ${headline(finding, locale)}`],
  );
}

/** A result as a person reads it in a terminal. */
export function describeResult(diagnoser: Diagnoser, result: CaseResult, locale: Locale): string {
  const body = linesOf(diagnoser, result, locale).filter(Boolean).join('\n');
  return `${result.id}\n${body.replace(/^/gm, '  ')}\n`;
}

import { FORMAT_LOCALES } from '@potato/core';
import { parseISO } from 'date-fns';
import { useLocale } from './useLocale.ts';

/** Dates and numbers in the app's language. Dates are ISO days or instants. */
export function useFormat() {
  const locale = FORMAT_LOCALES[useLocale()];
  const dateAs = (options: Intl.DateTimeFormatOptions) => (iso: string) =>
    new Intl.DateTimeFormat(locale, options).format(parseISO(iso));

  return {
    day: dateAs({ day: 'numeric', month: 'short' }),
    date: dateAs({ day: 'numeric', month: 'short', year: 'numeric' }),
    dateTime: dateAs({ day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' }),
    weekday: dateAs({ weekday: 'short' }),
    number: (value: number, maximumFractionDigits = 0) =>
      new Intl.NumberFormat(locale, { maximumFractionDigits }).format(value),
  };
}

import type { Locale, Units } from '@potato/core';

export interface Voice {
  locale: Locale;
  units: Units;
}

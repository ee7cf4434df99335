import { formatISO, parseISO, subDays } from 'date-fns';

export const dateBefore = (date: string, days: number): string =>
  formatISO(subDays(parseISO(date), days), { representation: 'date' });

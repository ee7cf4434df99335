import { shiftDay } from '@potato/core';
import type { Reason, WeatherNote } from '../weighing/verdict.ts';
import type { Speaker } from './speaker.ts';

function presentNote(speaker: Speaker, note: WeatherNote, takenOn: string | null): string {
  const values: Record<string, string | number> = {};
  if ('celsius' in note) values.temperature = speaker.temperature(note.celsius);
  if ('kmh' in note) values.speed = speaker.windSpeed(note.kmh);
  if ('days' in note) values.count = note.days;
  if ('daysAgo' in note) {
    const when = speaker.say(note.kind === 'cold_night' ? 'when.night' : 'when.day', {
      count: note.daysAgo,
    });
    values.when = takenOn
      ? speaker.say('when.dated', { when, date: speaker.date(shiftDay(takenOn, -note.daysAgo)) })
      : speaker.say('when.undated', { when });
  }
  return speaker.say(`weather.${note.kind}`, values);
}

/** A lower-case phrase that fits in a list. */
export function presentReason(speaker: Speaker, reason: Reason, takenOn: string | null): string {
  switch (reason.source) {
    case 'grower':
      return speaker.fact(reason.fact, reason.holds);
    case 'weather':
      return presentNote(speaker, reason.note, takenOn);
    case 'stage':
      return speaker.say('unusualStage');
  }
}

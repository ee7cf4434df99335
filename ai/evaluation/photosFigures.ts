import { groupBy, mean, meanBy, sumBy } from 'es-toolkit';
import type { Photo } from '../seeing/manifest.ts';
import type { Answer } from './photosJudges.ts';

export type Outcome = Photo & Answer;

const BLIGHT_TRIO = ['healthy', 'early_blight', 'late_blight'];
/** Sources whose test photos share a farm or a laboratory with training photos. */
const KNOWN_PLACES = ['plantvillage', 'pld-pakistan', 'shabrina', 'mendeley-viral'];

export const isRight = ({ accept, labels }: Outcome): boolean => accept.includes(labels[0] ?? '');
const isListed = ({ accept, labels }: Outcome) => labels.some((label) => accept.includes(label));
const isRefused = ({ refused }: Outcome) => refused !== null;

const percent = (share: number) => `${(100 * share).toFixed(1)}%`;

export function rate<Item>(items: Item[], holds: (item: Item) => boolean): string {
  const count = items.filter(holds).length;
  return `${percent(count / items.length)} (${count}/${items.length})`;
}

function meanRecall(outcomes: Outcome[]): string {
  const classes = Object.values(groupBy(outcomes, ({ label }) => label));
  const recalls = classes.map((members) => meanBy(members, (one) => Number(isRight(one))));
  return `${percent(mean(recalls))} (${outcomes.length} photos)`;
}

/** The expected gap between confidence and accuracy, over ten bins. */
function calibrationError(shown: Outcome[]): string {
  const bins = Object.values(groupBy(shown, ({ confidence }) => Math.floor(confidence * 10)));
  const gap = (bin: Outcome[]) =>
    Math.abs(sumBy(bin, (one) => one.confidence - Number(isRight(one))));
  return (sumBy(bins, gap) / shown.length).toFixed(3);
}

export function figures(all: Outcome[]): Record<string, string> {
  const labelled = (label: string, among = all) => among.filter((one) => one.label === label);
  const potato = all.filter(({ host }) => host === 'potato');
  const foliage = potato.filter(({ scope }) => scope !== 'tuber');
  const newFarms = foliage.filter(
    ({ source, label }) => !KNOWN_PLACES.includes(source) && BLIGHT_TRIO.includes(label),
  );
  const lateBlight = labelled('late_blight', foliage);
  const oneFarm = all.filter(({ source }) => source === 'shabrina');
  const tubers = potato.filter(({ scope, use }) => scope === 'tuber' && use === 'train');
  const rare = all.filter(
    ({ use, label, accept }) =>
      use === 'check' &&
      !BLIGHT_TRIO.includes(label) &&
      !accept.includes('uncertain') &&
      !accept.includes('not_potato'),
  );
  const shown = potato.filter((one) => !isRefused(one));
  const sure = shown.filter(({ confidence }) => confidence >= 0.8);
  return {
    'Healthy, early and late blight from unseen farms, mean recall': meanRecall(newFarms),
    'Late blight among the three findings': rate(lateBlight, isListed),
    'Late blight called healthy': rate(lateBlight, ({ labels }) => labels[0] === 'healthy'),
    "One farm's seven classes, unseen shoots": rate(oneFarm, isRight),
    Tubers: rate(tubers, isRight),
    'Aphids found': rate(labelled('aphids'), isRight),
    'Ladybirds not called a pest or a disease': rate(labelled('other_ladybird'), isRight),
    'Rare causes among the three findings': rate(rare, isListed),
    'Non-potato refused': rate(labelled('not_potato'), isRefused),
    'Potato refused': rate(potato, isRefused),
    'Late blight refused': rate(lateBlight, isRefused),
    'Calibration error': calibrationError(shown),
    'Shown at 80% or more': rate(shown, (one) => sure.includes(one)),
    'Right among those': rate(sure, isRight),
  };
}

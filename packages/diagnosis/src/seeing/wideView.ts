import { mapValues, sumBy } from 'es-toolkit';
import type { CauseId, CauseShares } from '../ids.ts';
import { averageGlances, bestShare, type Glance } from './head.ts';

/** Damage that shows from a distance. A tile's hint of a virus or a flea beetle is mostly noise. */
const SEEN_FROM_AFAR: CauseId[] = [
  'late_blight',
  'early_blight',
  'gray_mold',
  'verticillium_wilt',
  'bacterial_wilt',
  'frost',
  'heat_stress',
  'herbicide_contact',
  'nitrogen',
  'cyst_nematode',
  'senescence',
  'drought',
];
const TILE_HIT = 0.75;
const TILE_NOT_CROP = 0.9;
const MOST_SURE_FROM_AFAR = 0.55;

const damage = ({ causes }: Glance): number => sumBy(SEEN_FROM_AFAR, (id) => causes[id] ?? 0);

export const showsCrop = ({ framing }: Glance, limit = TILE_NOT_CROP): boolean =>
  framing.not_potato + framing.subject_too_small < limit && framing.tuber < 0.5;

/** A few sick plants vanish in the whole view, so damaged tiles outvote it. */
export function combineTiles(whole: Glance, tiles: Glance[]): { glance: Glance; extent: number } {
  const crop = tiles.filter((tile) => showsCrop(tile));
  const [hit, ...moreHits] = crop.filter((tile) => damage(tile) >= TILE_HIT);
  if (!hit) return { glance: whole, extent: 0 };
  const damaged = averageGlances([hit, ...moreHits]);
  const looksWell = whole.causes.healthy === bestShare(whole);
  return {
    glance: averageGlances(
      looksWell ? [whole, damaged, damaged, damaged] : [whole, whole, damaged],
    ),
    extent: (1 + moreHits.length) / crop.length,
  };
}

/** Flattens the shares, keeping their order, until none claims more than a distant view can show. */
export function fromAfar(causes: CauseShares): CauseShares {
  const shares = causes as Record<CauseId, number>;
  const flatter = mapValues(shares, (share) => share ** 0.95);
  const total = sumBy(Object.values(flatter), (share) => share);
  return Math.max(...Object.values(shares)) <= MOST_SURE_FROM_AFAR
    ? causes
    : fromAfar(mapValues(flatter, (share) => Math.max(share / total, 1e-9)));
}

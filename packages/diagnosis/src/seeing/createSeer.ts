import type { RejectReason, Scope } from '@potato/core';
import { mapValues, pickBy, round, sum } from 'es-toolkit';
import { decodePhoto } from '../photos/decodePhoto.ts';
import type { Picture } from '../photos/picture.ts';
import { toView, VIEW_SIDE, type Encoder } from './encoder.ts';
import { averageGlances, bestShare, type Glance, type Head } from './head.ts';
import { qualityFault } from './quality.ts';
import type { Look, Seer } from './sight.ts';
import { secondViews, tileViews } from './views.ts';
import { combineTiles, fromAfar, showsCrop } from './wideView.ts';

const TILES_ACROSS = { plant: 2, field: 3 };
/** Under this share for the best cause, a close-up gets a second look. */
const DOUBTFUL = 0.6;
/** What it takes to treat a photo as a field when the grower said otherwise. */
const PLAINLY = 0.97;
/** From farther off, crops look more alike, and a refusal needs more certainty. */
const NOT_POTATO = { leaf: 0.5, tuber: 0.5, plant: 0.78, field: 0.92 };
const NEGLIGIBLE = 0.0002;

function realScope({ framing }: Glance, chosen: Scope): Scope {
  if (framing.tuber > 0.5) return 'tuber';
  if (framing.field > PLAINLY) return 'field';
  if (chosen === 'tuber') return 'leaf';
  return chosen;
}

function refusal({ framing }: Glance, scope: Scope): RejectReason | null {
  if (framing.subject_too_small > 0.5) return 'subject_too_small';
  return framing.not_potato > NOT_POTATO[scope] ? 'not_potato' : null;
}

function toLook({ causes, signs }: Glance, scope: Scope, extent: number | null): Look {
  const shares = scope === 'field' ? fromAfar(causes) : causes;
  const kept = Object.entries(shares).filter(([, share]) => share >= NEGLIGIBLE);
  const total = sum(kept.map(([, share]) => share));
  const sight = {
    scope,
    causes: Object.fromEntries(kept.map(([id, share]) => [id, round(share / total, 5)])),
    signs: pickBy(
      mapValues(signs, (share) => round(share, 2)),
      (share) => share > 0,
    ) as Glance['signs'],
    extent,
  };
  return { evaluable: true, sight };
}

export function createSeer(encode: Encoder, head: Head): Seer {
  const glanceAt = async (view: Picture) => head(await encode(view));
  const glanceAtAll = (views: Picture[]) => Promise.all(views.map(glanceAt));

  async function seeClose(picture: Picture, first: Glance, scope: Scope): Promise<Look> {
    const nearRefusal = Math.abs(first.framing.not_potato - NOT_POTATO[scope]) < 0.35;
    const doubtful = nearRefusal || (!refusal(first, scope) && bestShare(first) < DOUBTFUL);
    const more = doubtful ? await glanceAtAll(await secondViews(picture)) : [];
    const glance = averageGlances([first, ...more]);
    const rejectReason = refusal(glance, scope);
    return rejectReason ? { evaluable: false, rejectReason } : toLook(glance, scope, null);
  }

  async function seeWide(photo: Buffer, whole: Glance, scope: 'plant' | 'field'): Promise<Look> {
    const across = TILES_ACROSS[scope];
    const picture = await decodePhoto(photo, 1.5 * across * VIEW_SIDE);
    const tiles = await glanceAtAll(await tileViews(picture, across));
    // Sky, soil and buildings can fill much of a field view, so its tiles can vouch for it.
    const vouched = tiles.filter((tile) => showsCrop(tile, 0.1)).length > tiles.length / 2;
    const rejectReason = vouched ? null : refusal(whole, scope);
    if (rejectReason) return { evaluable: false, rejectReason };
    const { glance, extent } = combineTiles(whole, tiles);
    return toLook(glance, scope, extent);
  }

  return {
    async see(photo, chosen) {
      const picture = await decodePhoto(photo, 2 * VIEW_SIDE);
      const view = await toView(picture);
      const rejectReason = qualityFault(view);
      if (rejectReason) return { evaluable: false, rejectReason };
      const first = await glanceAt(view);
      const scope = realScope(first, chosen);
      return scope === 'plant' || scope === 'field'
        ? seeWide(photo, first, scope)
        : seeClose(picture, first, scope);
    },
  };
}

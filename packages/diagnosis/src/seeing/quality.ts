import type { RejectReason } from '@potato/core';
import type { Picture } from '../photos/picture.ts';

const DARKEST_HIGHLIGHT = 56;
const LEAST_SHARPNESS = 0.17;
/** A shaken photo is fairly soft along the shake, and far sharper across it. */
const SHAKEN = { along: 0.3, ofAcross: 0.33 };

const BLOCKS_ACROSS = 8;
const SHARPEST_BLOCKS = 4;
/** In grey levels. Keeps noise in a flat area from passing for detail. */
const NOISE_FLOOR = 4;

/** The level of the brightest few pixels, so that black foliage or a black cloth is no fault. */
function highlight({ data }: Picture): number {
  const sorted = Uint8Array.from(data).sort();
  return sorted[Math.floor(sorted.length * 0.998)] ?? 0;
}

/**
 * Fine against coarse detail, which exposure does not change. Only the sharpest blocks count, so a
 * soft background passes.
 */
function sharpnessAlong({ data, width, height }: Picture, step: number): number {
  const green = (at: number) => data[at * 3 + 1] ?? 0;
  const side = Math.floor((Math.min(width, height) - 4) / BLOCKS_ACROSS);
  const ratios = Array.from({ length: BLOCKS_ACROSS ** 2 }, (_, block) => {
    const corner =
      (2 + Math.floor(block / BLOCKS_ACROSS) * side) * width + 2 + (block % BLOCKS_ACROSS) * side;
    let fine = 0;
    let coarse = 0;
    for (let row = corner; row < corner + side * width; row += width) {
      for (let at = row; at < row + side; at++) {
        fine += (green(at - step) - 2 * green(at) + green(at + step)) ** 2 - 1;
        coarse += (green(at - 2 * step) - green(at + 2 * step)) ** 2 + NOISE_FLOOR ** 2;
      }
    }
    return Math.sqrt(Math.max(fine, 0) / coarse);
  });
  return ratios.sort((a, b) => b - a)[SHARPEST_BLOCKS - 1] ?? 0;
}

function isBlurry(view: Picture): boolean {
  const steps = [1, view.width, view.width + 1, view.width - 1];
  const levels = steps.map((step) => sharpnessAlong(view, step));
  const shaken = Math.min(SHAKEN.along, SHAKEN.ofAcross * Math.max(...levels));
  return Math.min(...levels) < Math.max(LEAST_SHARPNESS, shaken);
}

/** Judged on the encoder's view, so that a small or an enlarged photo is not held to be blurry. */
export function qualityFault(view: Picture): RejectReason | null {
  if (highlight(view) < DARKEST_HIGHLIGHT) return 'too_dark';
  return isBlurry(view) ? 'blurry' : null;
}

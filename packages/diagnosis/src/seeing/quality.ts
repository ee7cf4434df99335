import type { RejectReason } from '@potato/core';
import type { Picture } from '../photos/picture.ts';

const LIT_LEVEL = 56;
const LEAST_LIT_SHARE = 0.002;

const LEAST_SHARPNESS = 0.35;
/** A shaken photo is fairly soft along the shake, and far sharper across it. */
const SHAKEN = { along: 0.7, ofAcross: 0.4 };

const BLOCKS_ACROSS = 8;
const SHARPEST_BLOCKS = 4;
/** In grey levels. Keeps noise in a flat area from passing for detail. */
const NOISE_FLOOR = 12;
const ROUNDING_NOISE = 2;
/** Detail is measured over two pixels, since JPEG's block edges pass for it over one. */
const STRIDE = 2;
const MARGIN = 2 * STRIDE;

/** A few bright pixels are enough, so that black foliage or a black cloth is no fault. */
function isDark({ data }: Picture): boolean {
  let lit = 0;
  for (let at = 0; at < data.length; at++) if ((data[at] ?? 0) >= LIT_LEVEL) lit++;
  return lit < LEAST_LIT_SHARE * data.length;
}

/**
 * Fine against coarse detail, which exposure does not change. Only the sharpest blocks count, so a
 * soft background passes.
 */
function sharpnessAlong({ data, width, height }: Picture, step: number): number {
  const green = (at: number) => data[at * 3 + 1] ?? 0;
  const side = Math.floor((Math.min(width, height) - 2 * MARGIN) / BLOCKS_ACROSS);
  const ratios = Array.from({ length: BLOCKS_ACROSS ** 2 }, (_, block) => {
    const corner =
      (MARGIN + Math.floor(block / BLOCKS_ACROSS) * side) * width +
      MARGIN +
      (block % BLOCKS_ACROSS) * side;
    let fine = 0;
    let coarse = 0;
    for (let row = corner; row < corner + side * width; row += width) {
      for (let at = row; at < row + side; at++) {
        fine += (green(at - step) - 2 * green(at) + green(at + step)) ** 2 - ROUNDING_NOISE;
        coarse += (green(at - 2 * step) - green(at + 2 * step)) ** 2 + NOISE_FLOOR ** 2;
      }
    }
    return Math.sqrt(Math.max(fine, 0) / coarse);
  });
  return ratios.sort((a, b) => b - a)[SHARPEST_BLOCKS - 1] ?? 0;
}

function isBlurry(view: Picture): boolean {
  const steps = [1, view.width, view.width + 1, view.width - 1];
  const levels = steps.map((step) => sharpnessAlong(view, STRIDE * step));
  const shaken = Math.min(SHAKEN.along, SHAKEN.ofAcross * Math.max(...levels));
  return Math.min(...levels) < Math.max(LEAST_SHARPNESS, shaken);
}

/** Judged on the encoder's view, so that a small or an enlarged photo is not held to be blurry. */
export function qualityFault(view: Picture): RejectReason | null {
  if (isDark(view)) return 'too_dark';
  return isBlurry(view) ? 'blurry' : null;
}

import type { FieldPattern } from '@potato/core';
import type { Drawing } from './drawing.ts';

/** Plants are healthy (g), touched (y) or damaged (r); a capital stands in low, wet ground. */
const PLANS: Record<FieldPattern, string[]> = {
  field_edge: ['rrygggg', 'rryyggg', 'rrygggg', 'rryyggg', 'rrygggg', 'rryyggg', 'rrygggg'],
  hollows: ['ggggggg', 'ggggggg', 'ggyyygg', 'gyRRRyg', 'yRRRRRy', 'RRRRRRR', 'RRRRRRR'],
  strips: ['grggrgg', 'grggrgg', 'grggrgg', 'grggrgg', 'grggrgg', 'grggrgg', 'grggrgg'],
  patches: ['grrgggg', 'rrrgggg', 'grrgggg', 'ggggggg', 'ggggrrg', 'gggrrrg', 'ggggrrg'],
  scattered: ['grggggg', 'ggggrgg', 'ggggggg', 'rggrggg', 'ggggggr', 'ggrgggg', 'gggggrg'],
  whole_field: ['rrrrrrr', 'rrrrrrr', 'rrrrrrr', 'rrrrrrr', 'rrrrrrr', 'rrrrrrr', 'rrrrrrr'],
};

const GROUND = 't';
const LOW_GROUND = 'a';

function drawRow(plants: string): string[] {
  const cells = [...plants].map((plant) => {
    const ink = plant.toLowerCase();
    return { ink, ground: ink === plant ? GROUND : LOW_GROUND };
  });
  const crop = GROUND + cells.map(({ ink, ground }) => ink + ink + ground).join('');
  const furrow = GROUND + cells.map(({ ground }) => ground.repeat(3)).join('');
  return [crop, crop, furrow];
}

/** A field from above, 22 pixels wide. */
export function patternDrawing(pattern: FieldPattern): Drawing {
  const rows = PLANS[pattern].flatMap(drawRow);
  return [GROUND.repeat(rows.length + 1), ...rows];
}

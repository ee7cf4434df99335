import { pixelInks } from '../../constants/pixelInks.ts';

/** Rows of letters, one for each pixel, naming the colours of `pixelInks`. */
export type Drawing = readonly string[];

/** Lays a smaller drawing over a larger one. Its dots let the larger one show. */
export const overlay = (base: Drawing, patch: Drawing, left: number, top: number): Drawing =>
  base.map((row, y) =>
    row.replace(/./g, (under, x: number) => {
      const over = patch[y - top]?.[x - left] ?? '.';
      return over === '.' ? under : over;
    }),
  );

/** One SVG path for each colour that the drawing uses. */
export const inkPaths = (drawing: Drawing): { fill: string; path: string }[] =>
  Object.entries(pixelInks)
    .map(([letter, fill]) => {
      const runs = drawing.flatMap((row, y) =>
        [...row.matchAll(new RegExp(`${letter}+`, 'g'))].map(
          ({ 0: run, index }) => `M${index} ${y}h${run.length}v1h-${run.length}z`,
        ),
      );
      return { fill, path: runs.join('') };
    })
    .filter(({ path }) => path !== '');

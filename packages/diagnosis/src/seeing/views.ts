import { editPicture, toPicture, type Picture } from '../photos/picture.ts';
import { toView } from './encoder.ts';

/** A view of part of a picture; `x`, `y` and `size` are shares of its sides. */
async function region(picture: Picture, x: number, y: number, size: number): Promise<Picture> {
  const area = {
    left: Math.floor(x * picture.width),
    top: Math.floor(y * picture.height),
    width: Math.max(1, Math.floor(size * picture.width)),
    height: Math.max(1, Math.floor(size * picture.height)),
  };
  return toView(await toPicture(editPicture(picture).extract(area)));
}

export const tileViews = (picture: Picture, across: number): Promise<Picture[]> =>
  Promise.all(
    Array.from({ length: across ** 2 }, (_, at) =>
      region(picture, (at % across) / across, Math.floor(at / across) / across, 1 / across),
    ),
  );

/** The middle from closer, where growers put the damage, and the whole in a mirror. */
export const secondViews = async (picture: Picture): Promise<Picture[]> => [
  await region(picture, 0.125, 0.125, 0.75),
  await toView(await toPicture(editPicture(picture).flop())),
];

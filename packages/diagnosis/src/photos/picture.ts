import sharp, { type Sharp } from 'sharp';

/** Upright sRGB pixels, three bytes each. */
export interface Picture {
  data: Buffer;
  width: number;
  height: number;
}

export const editPicture = ({ data, width, height }: Picture): Sharp =>
  sharp(data, { raw: { width, height, channels: 3 } });

export async function toPicture(image: Sharp): Promise<Picture> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

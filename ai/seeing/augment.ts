import sharp from 'sharp';
import {
  editPicture,
  toPicture,
  type Picture,
} from '../../packages/diagnosis/src/photos/picture.ts';

/** A seeded number in a range, so that a view is the same at every build. */
export type Random = (low: number, high: number) => number;

const CANVAS = 448;

const resized = (picture: Picture, width: number, height = width) =>
  editPicture(picture).resize(Math.round(width), Math.round(height), { fit: 'fill' });

function cropped(picture: Picture, random: Random, least: number): Promise<Picture> {
  const width = Math.round(picture.width * random(least, 1));
  const height = Math.round(picture.height * random(least, 1));
  const left = Math.floor(random(0, picture.width - width));
  const top = Math.floor(random(0, picture.height - height));
  return toPicture(editPicture(picture).extract({ left, top, width, height }));
}

/** Another phone on another day: framing, light, white balance, sharpness and compression. */
export async function rephotograph(picture: Picture, random: Random, crop = 0.7): Promise<Picture> {
  const [exposure, contrast] = [random(0.7, 1.25), random(0.8, 1.25)];
  const gains = [0, 1, 2].map(() => exposure * contrast * random(0.92, 1.08));
  const lifts = gains.map(() => 110 * exposure * (1 - contrast));
  const jpeg = await resized(await cropped(picture, random, crop), random(170, CANVAS))
    .rotate(90 * Math.floor(random(0, 4)))
    .flop(random(0, 1) < 0.5)
    .modulate({ saturation: random(0.75, 1.4), hue: Math.round(random(-7, 7)) })
    .linear(gains, lifts)
    .jpeg({ quality: Math.round(random(45, 92)) })
    .toBuffer();
  return toPicture(sharp(jpeg));
}

/** Leaves and tubers are yellower than a laboratory's backdrop, which also touches the border. */
function subjectMask({ data, width, height }: Picture): Buffer {
  const yellowness = (at: number) => data.readUInt8(at * 3 + 1) - data.readUInt8(at * 3 + 2);
  const border = Array.from({ length: width * height }, (_, at) => at).filter(
    (at) => at < width || at >= width * (height - 1) || (at + 1) % width < 2,
  );
  const backdrop = border.map(yellowness).sort((a, b) => a - b)[border.length >> 2] ?? 0;
  const limit = Math.max(5, backdrop + 9);
  const mask = Buffer.alloc(width * height, 255);
  for (let at = border.pop(); at !== undefined; at = border.pop()) {
    if (!mask[at] || yellowness(at) > limit) continue;
    mask[at] = 0;
    border.push(at - 1, at + 1, at - width, at + width);
  }
  return mask;
}

export async function cutOut(picture: Picture): Promise<Buffer> {
  const raw = { width: picture.width, height: picture.height, channels: 1 } as const;
  const mask = await sharp(subjectMask(picture), { raw }).median(7).blur(0.8).png().toBuffer();
  return editPicture(picture).joinChannel(mask).png().toBuffer();
}

/** Lays `subject` anywhere on `backdrop`, at `scale` of its side. */
export async function paste(subject: Buffer, backdrop: Picture, scale: number, random: Random) {
  const side = Math.round(CANVAS * scale);
  const input = await sharp(subject).resize(side, side, { fit: 'inside' }).png().toBuffer();
  const [left, top] = [0, 1].map(() => Math.floor(random(0, CANVAS - side)));
  const ground = resized(await cropped(backdrop, random, 0.6), CANVAS).blur(random(0.3, 1.6));
  return toPicture(ground.composite([{ input, left, top }]).removeAlpha());
}

export function plainBackdrop(random: Random): Promise<Picture> {
  const level = random(50, 235);
  const background = { r: level + random(0, 20), g: level, b: level - random(0, 40) };
  return toPicture(sharp({ create: { width: 64, height: 64, channels: 3, background } }));
}

/** Smooth noise from 0 to 255, with about `cells` blobs across. */
export function blobs(random: Random, cells: number, width = CANVAS, height = CANVAS) {
  const data = Buffer.from(Array.from({ length: cells * cells * 3 }, () => random(0, 256)));
  return toPicture(resized({ data, width: cells, height: cells }, width, height));
}

/** Turns about `share` of the foliage brown to black, as frost and severe blight do. */
export async function blacken(picture: Picture, share: number, random: Random): Promise<Picture> {
  const noise = await blobs(random, Math.round(random(4, 10)), picture.width, picture.height);
  const data = Buffer.from(picture.data);
  const [level, warmth] = [random(0.22, 0.55), random(0.05, 0.3)];
  const unit = (value: number) => Math.min(Math.max(value, 0), 1);
  for (let at = 0; at < data.length; at += 3) {
    const [red = 0, green = 0, blue = 0] = data.subarray(at, at + 3);
    const foliage = unit((2 * green - red - blue - 4) / 14);
    const dead = foliage * unit((share * 255 - noise.data.readUInt8(at)) / 25 + 0.5);
    const shade = (255 * (green / 255) ** 1.5 * level * (380 + noise.data.readUInt8(at + 1))) / 510;
    const mix = (live: number, tint: number) => live + dead * (shade * tint - live);
    data.set([mix(red, 1 + warmth), mix(green, 1), mix(blue, 1 - warmth)], at);
  }
  return { ...picture, data };
}

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { cleanPhoto } from './cleanPhoto.ts';
import { PhotoError } from './photoError.ts';

const QUARTERS = [60, 140, 50, 120, 80, 40, 210, 190, 90, 70, 90, 150];
const heic = readFileSync(join(import.meta.dirname, 'testing/quarters.heic'));
const png = await sharp(Buffer.from(QUARTERS), { raw: { width: 2, height: 2, channels: 3 } })
  .resize(240, 160, { fit: 'fill', kernel: 'nearest' })
  .png()
  .toBuffer();
const jpeg = await sharp(png).jpeg().toBuffer();
const webp = await sharp(png).webp().toBuffer();

async function quartersOf(photo: Buffer) {
  const { data, info } = await sharp(photo).raw().toBuffer({ resolveWithObject: true });
  return [0, 1, 2, 3].flatMap((quarter) => {
    const x = Math.round(info.width * (0.25 + (quarter % 2) / 2));
    const y = Math.round(info.height * (0.25 + (quarter >> 1) / 2));
    return [...data.subarray((y * info.width + x) * 3).subarray(0, 3)];
  });
}

describe('a photo, however it was saved', () => {
  it.each<[string, () => Promise<Buffer> | Buffer]>([
    ['progressive', () => sharp(png).jpeg({ progressive: true }).toBuffer()],
    ['rotated', () => sharp(png).rotate(270).withMetadata({ orientation: 6 }).jpeg().toBuffer()],
    ['mirrored', () => sharp(png).flop().withMetadata({ orientation: 2 }).jpeg().toBuffer()],
    ['CMYK', () => sharp(png).withIccProfile('cmyk').toColourspace('cmyk').jpeg().toBuffer()],
    ['Display P3', () => sharp(png).withIccProfile('p3').jpeg().toBuffer()],
    ['PNG with alpha', () => sharp(png).ensureAlpha().png().toBuffer()],
    ['16-bit PNG', () => sharp(png).toColourspace('rgb16').png().toBuffer()],
    ['WebP', () => webp],
    ['HEIC', () => heic],
    ['followed by a video', () => Buffer.concat([jpeg, Buffer.alloc(5000, 7)])],
  ])('gives the same upright colours: %s', async (_, save) => {
    const colours = await quartersOf(await cleanPhoto(await save()));
    const errors = colours.map((level, at) => Math.abs(level - QUARTERS[at]));
    expect(Math.max(...errors)).toBeLessThan(20);
  });

  it('is stored as a JPEG of at most 1600 px with no EXIF', async () => {
    const large = sharp(png)
      .resize(4200, 2800)
      .withExif({ IFD3: { GPSLatitude: '27/1 10/1 0/1' } });
    const stored = await sharp(await cleanPhoto(await large.jpeg().toBuffer())).metadata();
    expect(stored).toMatchObject({ format: 'jpeg', width: 1600, height: 1067, space: 'srgb' });
    expect(stored.exif).toBeUndefined();
  });

  it('is stored unchanged only when it holds nothing but the picture', async () => {
    expect(await cleanPhoto(jpeg)).toEqual(jpeg);
    const place = 'Plot 7, Agra';
    const telling = [
      await sharp(png)
        .withExif({ IFD0: { ImageDescription: place } })
        .jpeg()
        .toBuffer(),
      await sharp(png)
        .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${place}</x:xmpmeta>`)
        .jpeg()
        .toBuffer(),
      Buffer.concat([jpeg, Buffer.from(place), jpeg]),
    ];
    for (const bytes of telling) {
      expect([bytes.includes(place), (await cleanPhoto(bytes)).includes(place)]).toEqual([
        true,
        false,
      ]);
    }
  });

  it('turns transparency white, and grey into three channels', async () => {
    const clear = await sharp(png).ensureAlpha(0).png().toBuffer();
    expect(new Set(await quartersOf(await cleanPhoto(clear)))).toEqual(new Set([255]));
    const grey = await sharp(png).toColourspace('b-w').jpeg().toBuffer();
    expect(await sharp(await cleanPhoto(grey)).metadata()).toMatchObject({ channels: 3 });
  });
});

function pngClaiming(side: number): Buffer {
  const bytes = Buffer.from(png);
  bytes.writeUInt32BE(side, 16);
  bytes.writeUInt32BE(side, 20);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  return bytes;
}

describe('a bad file', () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  it.each([
    ['empty', Buffer.alloc(0), 'empty_file'],
    ['text', Buffer.from('field notes'), 'not_an_image'],
    ['SVG', Buffer.from(svg), 'not_an_image'],
    ['cut-off JPEG', jpeg.subarray(0, -200), 'damaged_image'],
    ['JPEG header', jpeg.subarray(0, 30), 'damaged_image'],
    ['cut-off PNG', png.subarray(0, -200), 'damaged_image'],
    ['cut-off WebP', webp.subarray(0, -50), 'damaged_image'],
    ['cut-off HEIC', heic.subarray(0, -50), 'damaged_image'],
    ['101 megapixels', pngClaiming(10_050), 'too_many_pixels'],
    ['900 megapixels', pngClaiming(30_000), 'too_many_pixels'],
  ])('is refused with its cause: %s', async (_, bytes, code) => {
    await expect(cleanPhoto(bytes)).rejects.toMatchObject({ name: 'PhotoError', code });
  });

  it('is refused wherever it was cut off', () =>
    fc.assert(
      fc.asyncProperty(fc.constantFrom(jpeg, png, webp), fc.nat(90), async (bytes, percent) => {
        const cut = bytes.subarray(0, (bytes.length * percent) / 100);
        await expect(cleanPhoto(cut)).rejects.toBeInstanceOf(PhotoError);
      }),
      { seed: 1, numRuns: 60 },
    ));
});

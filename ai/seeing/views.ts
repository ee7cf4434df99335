import { sortBy } from 'es-toolkit';
import { decodePhoto } from '../../packages/diagnosis/src/photos/decodePhoto.ts';
import type { Picture } from '../../packages/diagnosis/src/photos/picture.ts';
import * as augment from './augment.ts';
import { draw, photoBytes, type Photo } from './manifest.ts';

type Kind = 'plain' | 'phone' | 'swapped' | 'blackened' | 'tiny' | 'abstract';
/** A photo as training sees it. Every view keeps its photo's group and split. */
export type View = Photo & { id: string; kind: Kind; round: number };

const BACKDROP_SOURCES = ['plantvillage', 'pld-pakistan', 'holeta', 'mendeley-viral'];
const FIELD_SOURCES = ['shabrina', 'carchi-drone', 'potato-yolo-web'];

function phoneViews({ source, label }: Photo): number {
  if (source === 'plantdoc') return label === 'not_potato' ? 4 : 8;
  if (label === 'colorado_beetle') return 6;
  if (source === 'faria-web-tubers' || source === 'potato-yolo-web') return 3;
  if (BACKDROP_SOURCES.includes(source)) return 0;
  return ['shabrina', 'tubar-umn'].includes(source) || label === 'not_potato' ? 2 : 1;
}

function viewCounts(photo: Photo): Partial<Record<Kind, number>> {
  if (photo.use === 'check') return { plain: 1 };
  const { source, label, host, file } = photo;
  const sometimes = (kind: Kind, chance: number) => Number(draw(kind + file) < chance);
  const standing = FIELD_SOURCES.includes(source) && /healthy|wilt|late_blight/.test(label);
  const wide = photo.scope === 'plant' && host === 'potato';
  return {
    plain: 1,
    phone: phoneViews(photo),
    swapped: Number(BACKDROP_SOURCES.includes(source)),
    blackened: standing || wide ? sometimes('blackened', wide ? 0.5 : 0.25) : 0,
    tiny: host === 'potato' ? sometimes('tiny', 0.04) : 0,
    abstract: label === 'not_potato' ? sometimes('abstract', 0.15) : 0,
  };
}

/** The views that teach most come first, so that a half-filled cache is already useful. */
export function planViews(photos: Photo[]): View[] {
  const views = photos.flatMap((photo) =>
    Object.entries(viewCounts(photo)).flatMap(([kind, length]) =>
      Array.from({ length }, (_, round) => {
        const id = `${photo.file.replaceAll('/', '~')}~${kind}${round}`;
        return { ...photo, id, kind: kind as Kind, round };
      }),
    ),
  );
  const rank = ({ kind, round, source, id }: View) => {
    if (kind !== 'phone' && kind !== 'swapped') return -1;
    return (round + draw(id)) / (source === 'plantdoc' ? 10 : source.includes('web') ? 3 : 1);
  };
  return sortBy(views, [rank]);
}

const load = (photo: Photo) => decodePhoto(photoBytes(photo), 448);

export function seeded(seed: string): augment.Random {
  let count = 0;
  return (low, high) => low + (high - low) * draw(`${seed}:${count++}`);
}

export async function renderView(view: View, photos: Photo[]): Promise<Picture> {
  const random = seeded(view.id);
  const picture = await load(view);
  const backdrop = (suits: (photo: Photo) => boolean) => {
    const pool = photos.filter((photo) => photo.split === 'train' && suits(photo));
    return load(pool[Math.floor(random(0, pool.length))] ?? view);
  };
  const soil = () => backdrop(({ source }) => source === 'soil-types');
  const crop = (source: string) =>
    backdrop((photo) => photo.source === source && photo.label === 'healthy');

  switch (view.kind) {
    case 'plain':
      return picture;
    case 'phone':
      return augment.rephotograph(picture, random);
    case 'swapped': {
      const source = FIELD_SOURCES[Math.floor(random(0, 4))];
      const ground = await (source && view.scope !== 'tuber' ? crop(source) : soil());
      const scale = view.source === 'mendeley-viral' ? 1 : random(0.55, 1);
      const scene = await augment.paste(await augment.cutOut(picture), ground, scale, random);
      return augment.rephotograph(scene, random, 0.88);
    }
    case 'blackened':
      return augment.rephotograph(await augment.blacken(picture, random(0.5, 1), random), random);
    case 'tiny': {
      const ground = await (random(0, 1) < 0.6 ? soil() : augment.plainBackdrop(random));
      const cut = BACKDROP_SOURCES.includes(view.source) && random(0, 1) < 0.7;
      const subject = cut ? await augment.cutOut(picture) : photoBytes(view);
      return augment.paste(subject, ground, random(0.07, 0.2), random);
    }
    case 'abstract':
      return augment.blobs(random, Math.round(2 ** random(2, 8)));
  }
}

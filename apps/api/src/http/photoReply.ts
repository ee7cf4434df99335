import type { FastifyReply } from 'fastify';
import sharp from 'sharp';
import { z } from 'zod';
import type { PhotoRef, PhotoStore } from '../photos/photo.store.ts';

const THUMBNAIL_SIDE = 320;

export const photoQuerySchema = z.object({ size: z.literal('small').optional() });

export const PHOTO_REPLY = {
  200: {
    description: 'The photo, without EXIF',
    content: { 'image/jpeg': { schema: z.any().meta({ type: 'string', format: 'binary' }) } },
  },
};

const shrink = (jpeg: Buffer): Promise<Buffer> =>
  sharp(jpeg)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
    .toBuffer();

/** Check first that the user may see it. */
export async function photoReply(
  reply: FastifyReply,
  photos: PhotoStore,
  photo: PhotoRef,
  { size }: z.infer<typeof photoQuerySchema>,
): Promise<Buffer> {
  const stored = await photos.read(photo);
  const jpeg = size === 'small' ? await shrink(stored) : stored;
  reply.type('image/jpeg');
  reply.headers({ 'cache-control': 'private, max-age=86400', vary: 'authorization, origin' });
  return jpeg;
}

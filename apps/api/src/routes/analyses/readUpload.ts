import type { MultipartFile } from '@fastify/multipart';
import { daySchema, instantSchema, MAX_UPLOAD_BYTES, SCOPES } from '@potato/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { errorCode, Refusal } from '../../errors.ts';

/** Room for the form's other parts. */
const MAX_FORM_BYTES = MAX_UPLOAD_BYTES + 64 * 1024;
/** What the uploads in hand may hold in memory, in one process. */
const MAX_BYTES_IN_HAND = 192 * 1024 * 1024;

export const MULTIPART_LIMITS = {
  fileSize: MAX_UPLOAD_BYTES,
  files: 1,
  fields: 20,
  fieldSize: 1000,
};

export const uploadSchema = z.object({
  photo: z
    .any()
    .refine((photo) => photo instanceof Buffer, 'Send the photo as a file')
    .transform((photo): Buffer => photo)
    .nonoptional('Send the photo as a file')
    .meta({
      type: 'string',
      format: 'binary',
      description: 'JPEG, PNG, WebP or HEIC; 4 MB at most',
    }),
  scope: z.enum(SCOPES),
  fieldId: z.union([z.guid(), z.literal('')], "Give a field's id").optional(),
  takenAt: z
    .union(
      [instantSchema, daySchema, z.literal('')],
      'Give a date, or a date and time with its offset',
    )
    .optional(),
});

const tooLarge = () =>
  new Refusal(
    'photo_too_large',
    `The photo is over the limit of ${MAX_UPLOAD_BYTES / 2 ** 20} MB.`,
  );

async function readFile(part: MultipartFile): Promise<Buffer> {
  const bytes = await part.toBuffer();
  if (part.file.truncated) throw tooLarge();
  return bytes;
}

/** Puts the form's parts where `uploadSchema` checks them. */
export async function readUpload(request: FastifyRequest): Promise<void> {
  if (!request.isMultipart()) {
    throw new Refusal('invalid_input', 'Send the photo and its scope as multipart/form-data.');
  }
  const parts = new Map<string, unknown>();
  try {
    for await (const part of request.parts()) {
      const value = part.type === 'file' ? await readFile(part) : String(part.value).trim();
      parts.set(part.fieldname, value);
    }
  } catch (error) {
    if (error instanceof Refusal || errorCode(error) === 'FST_REQ_FILE_TOO_LARGE') throw tooLarge();
    throw new Refusal(
      'invalid_input',
      'The form is cut off, malformed or holds more than one file.',
    );
  }
  request.body = Object.fromEntries(parts);
}

/** A hook that turns an upload down from its stated length, before a byte of it is kept. */
export function admitUploads() {
  let bytesInHand = 0;
  return async ({ headers }: FastifyRequest, { raw }: FastifyReply) => {
    const bytes = Number(headers['content-length'] ?? MAX_FORM_BYTES);
    if (bytes > MAX_FORM_BYTES) throw tooLarge();
    if (bytesInHand + bytes > MAX_BYTES_IN_HAND) {
      throw new Refusal('overloaded', 'Too many photos are coming in at once.', 3);
    }
    if (raw.closed) return;
    bytesInHand += bytes;
    raw.once('close', () => (bytesInHand -= bytes));
  };
}

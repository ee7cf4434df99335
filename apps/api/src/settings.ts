import { resolve } from 'node:path';
import { z } from 'zod';

const listSchema = z.string().transform((list) => list.split(',').map((entry) => entry.trim()));

const addressSchema = (protocol: RegExp, example: string) =>
  z.url({ protocol, hostname: /./, error: `must be an address such as ${example}` });

/** `.env.example` describes each of these. */
const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(8000),
  DATA_DIR: z
    .string()
    .default('.data')
    .transform((folder) => resolve(folder)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/name')
    .optional(),
  SMTP_URL: addressSchema(/^smtps?$/, 'smtps://user:password@mail.example.org').optional(),
  MAIL_FROM: z.string().optional(),
  WEATHER_URL: z
    .union([z.literal('off'), addressSchema(/^https?$/, 'http://127.0.0.1:8080, or the word off')])
    .optional(),
  TRUST_PROXY: listSchema.optional(),
  CORS_ORIGINS: listSchema.optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** A variable that is set but empty counts as unset. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new Error(
    error.issues.map(({ path, message }) => `${path[0]?.toString()}: ${message}`).join('\n'),
  );
}

export const isWeatherConnected = ({ WEATHER_URL }: Settings): boolean =>
  WEATHER_URL !== undefined && WEATHER_URL !== 'off';

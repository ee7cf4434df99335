import { z } from 'zod';
import { LOCALES, UNITS } from '../catalogue.ts';
import { instantSchema } from './common.schema.ts';

const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const codeRequestSchema = z.object({
  email: emailSchema,
  locale: z.enum(LOCALES).optional(),
});

/** Only the trial, which sends no mail, returns the code. */
export const codeSentSchema = z.object({ trialCode: z.string().optional() });

export const verificationSchema = codeRequestSchema.extend({
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'The code has six digits'),
});

export const userSchema = z.object({
  id: z.uuid(),
  /** The e-mail address. */
  authId: z.string(),
  locale: z.enum(LOCALES),
  units: z.enum(UNITS),
  plan: z.enum(['free', 'pro']),
  proUntil: instantSchema.nullable(),
  freeAnalysesUsed: z.int(),
  freeChatsUsed: z.int(),
  pushToken: z.string().max(500).nullable(),
  alertsEnabled: z.boolean(),
  role: z.enum(['grower', 'operator']),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const userPatchSchema = userSchema
  .pick({ locale: true, units: true, pushToken: true, alertsEnabled: true })
  .partial();
export type UserPatch = z.infer<typeof userPatchSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

/** What this server is connected to. */
export const serviceSchema = z.object({
  weatherConnected: z.boolean(),
  billing: z.enum(['none', 'local', 'store']),
});
export type Service = z.infer<typeof serviceSchema>;

export const BILLING_PERIODS = ['month', 'year'] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

/** The local store's receipt reads `local:<period>:<uuid>`. */
export const receiptSchema = z.object({ receipt: z.string().min(1).max(20_000) });

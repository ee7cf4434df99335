import { z } from 'zod';
import { RISK_LABELS, STAGES, URGENCIES } from '../catalogue.ts';
import { MAX_FIELD_NAME_LENGTH } from '../limits.ts';
import { daySchema, instantSchema } from './common.schema.ts';

const latitudeSchema = z.number().min(-90).max(90);
const longitudeSchema = z.number().min(-180).max(180);

export const placeSchema = z.object({
  label: z.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** The centre of a whole state, which says little about one field's weather. */
  coarse: z.boolean(),
});
export type Place = z.infer<typeof placeSchema>;

const MAX_AREA_HA = 100_000;

/** Growers type "1,5" as readily as "1.5". */
const typedAreaSchema = z
  .string()
  .trim()
  .meta({ pattern: '^(?=.*[1-9])[0-9]{0,5}([.,][0-9]+)?$' })
  .transform((area) => Number(area.replace(',', '.')));

export const fieldInputSchema = z.object({
  name: z.string().trim().min(1).max(MAX_FIELD_NAME_LENGTH),
  lat: latitudeSchema,
  lon: longitudeSchema,
  regionLabel: z.string().trim().max(200).optional(),
  plantingDate: daySchema.regex(/^20/, 'The year must be between 2000 and 2099'),
  stage: z.enum(STAGES),
  variety: z.string().trim().max(60).nullish(),
  areaHa: z
    .union([z.number().meta({ exclusiveMinimum: 0, maximum: MAX_AREA_HA }), typedAreaSchema])
    .pipe(z.number().positive().max(MAX_AREA_HA))
    .nullish(),
});
export type FieldInput = z.infer<typeof fieldInputSchema>;

export const fieldSchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  name: z.string(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  regionLabel: z.string(),
  /** The server sets this when the location is the centre of a whole state. */
  coarseLocation: z.boolean(),
  plantingDate: daySchema,
  stage: z.enum(STAGES),
  stageUpdatedAt: instantSchema,
  variety: z.string().nullable(),
  areaHa: z.number().nullable(),
  /** In °C-days, over the observed days that have readings. */
  gddTotal: z.number(),
  gddMissingDays: z.int(),
  /** Set once the stage that GDD suggests has run ahead of the declared one for 7 days. */
  suggestedStage: z.enum(STAGES).nullable(),
  latestUrgency: z.enum(URGENCIES).nullable(),
  weatherFetchedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Field = z.infer<typeof fieldSchema>;

const dailyWeatherSchema = z.object({
  date: daySchema,
  tMin: z.number().nullable(),
  tMax: z.number().nullable(),
  humidityAvg: z.number().nullable(),
  precipProb: z.number().nullable(),
  precipMm: z.number().nullable(),
  windMaxKmh: z.number().nullable(),
  /** Where the wind came from, in degrees. */
  windDirection: z.number().nullable(),
  /** Hours at 90% humidity or more. */
  humidHours: z.number().nullable(),
  isForecast: z.boolean(),
});
export type DailyWeather = z.infer<typeof dailyWeatherSchema>;

export const alertSchema = z.object({
  id: z.uuid(),
  fieldId: z.uuid(),
  fieldName: z.string(),
  riskLabel: z.enum(RISK_LABELS),
  urgency: z.enum(URGENCIES).exclude(['NONE']),
  /** `title`, `reason` and `advice` are in the user's language and units. */
  title: z.string(),
  reason: z.string(),
  advice: z.string(),
  validFrom: daySchema,
  validTo: daySchema,
  pushed: z.boolean(),
  readAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Alert = z.infer<typeof alertSchema>;

export const outlookSchema = z.object({
  /** Today and the six days after, where they are known. */
  days: z.array(dailyWeatherSchema.extend({ marks: z.array(z.enum(['hutton', 'ground_frost'])) })),
  activeAlerts: z.array(alertSchema),
});
export type Outlook = z.infer<typeof outlookSchema>;

export const pushSchema = z.object({
  alertId: z.uuid(),
  fieldId: z.uuid(),
  title: z.string(),
  body: z.string(),
});
export type Push = z.infer<typeof pushSchema>;

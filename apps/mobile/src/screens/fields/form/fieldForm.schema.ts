import { fieldInputSchema, placeSchema, type Field, type FieldInput } from '@potato/core';
import { formatISO } from 'date-fns';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const rules = fieldInputSchema.shape;

/** The server's own rules, over the values as the form holds them. */
export const fieldFormSchema = z
  .object({
    name: rules.name,
    variety: z.string().pipe(rules.variety.unwrap().unwrap()),
    areaHa: z
      .string()
      .trim()
      .transform((typed): z.input<typeof rules.areaHa> => typed || null)
      .pipe(rules.areaHa),
    /** A point from GPS or the map has an empty label, and the server names it. */
    place: placeSchema.nullable().pipe(placeSchema),
    plantingDate: rules.plantingDate,
    stage: rules.stage.nullable().pipe(rules.stage),
  })
  .transform(({ place: { lat, lon, label }, ...rest }): FieldInput => ({
    ...rest,
    lat,
    lon,
    regionLabel: label,
  }));

type FieldValues = z.input<typeof fieldFormSchema>;
export type FieldForm = UseFormReturn<FieldValues, unknown, FieldInput>;

export const MAX_VARIETY_LENGTH = rules.variety.unwrap().unwrap().maxLength ?? undefined;

export const valuesOf = (field?: Field): FieldValues => ({
  name: field?.name ?? '',
  variety: field?.variety ?? '',
  areaHa: String(field?.areaHa ?? ''),
  place: field
    ? { label: field.regionLabel, lat: field.lat, lon: field.lon, coarse: field.coarseLocation }
    : null,
  plantingDate: field?.plantingDate ?? formatISO(new Date(), { representation: 'date' }),
  stage: field?.stage ?? null,
});

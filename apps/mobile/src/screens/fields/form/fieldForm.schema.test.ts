import { fieldInputSchema } from '@potato/core';
import fc from 'fast-check';
import { fieldFormSchema, valuesOf } from './fieldForm.schema.ts';

const place = { label: '', lat: 31.33, lon: 75.58, coarse: false };
const parse = (values: object) =>
  fieldFormSchema.safeParse({ ...valuesOf(), name: 'North', place, stage: 'bulking', ...values });

it('reads an area with a comma as it does one with a point', () => {
  const areas = fc.tuple(fc.integer({ min: 1, max: 999 }), fc.nat(99), fc.constantFrom(',', '.'));
  fc.assert(
    fc.property(areas, ([whole, part, mark]) => {
      const { data } = parse({ areaHa: ` ${whole}${mark}${part} ` });
      expect(data?.areaHa).toBe(Number(`${whole}.${part}`));
      expect(fieldInputSchema.parse(data)).toEqual(data);
    }),
    { seed: 1 },
  );
});

it('takes a blank area as none, and names each value that is wrong', () => {
  expect(parse({ areaHa: ' ' }).data?.areaHa).toBeNull();
  const wrong = { name: ' ', areaHa: '0', place: null, plantingDate: '0026-05-01', stage: null };
  expect(parse(wrong).error?.issues.map(({ path }) => path[0])).toEqual(Object.keys(wrong));
});

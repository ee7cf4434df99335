import { placeSchema } from '@potato/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { namePoint, stateCentredOn } from './describePoint.ts';
import { searchPlaces } from './searchPlaces.ts';

it.each([
  ['idaho falls', 'Idaho Falls, Idaho, United States'],
  ['  IDAHO-FALLS, ID 83401 ', 'Idaho Falls, Idaho, United States'],
  ['Idaho Falls, Bonneville County, Idaho', 'Idaho Falls, Idaho, United States'],
  ['aberdeen idaho usa', 'Aberdeen, Idaho, United States'],
  ['Sao Gotardo', 'São Gotardo, Minas Gerais, Brazil'],
  ['Sa\u0303o Gotardo - MG', 'São Gotardo, Minas Gerais, Brazil'],
  ['आगरा', 'Agra, Uttar Pradesh, India'],
  ['फ़र्रुख़ाबाद', 'Farrukhabad, Uttar Pradesh, India'],
  ['हाथरस, उत्तर प्रदेश', 'Hathras, Uttar Pradesh, India'],
  ['Farukhabad', 'Farrukhabad, Uttar Pradesh, India'],
  ['Jalandhar, Punjab', 'Jalandhar, Punjab, India'],
  ['Jullundur', 'Jalandhar, Punjab, India'],
  ['Puno', 'Puno, Puno, Peru'],
  ['huancayo perú', 'Huancayo, Junin, Peru'],
  ['uttar prad', 'Uttar Pradesh, India'],
  ['Idaho', 'Idaho, United States'],
])('finds %s first', async (typed, label) => {
  expect((await searchPlaces(typed, 'en'))[0]?.label).toBe(label);
});

it('offers the district town for a hamlet that it does not know', async () => {
  expect((await searchPlaces('Qqqq Kalan, Jalandhar', 'en'))[0]?.label).toBe(
    'Jalandhar, Punjab, India',
  );
});

it("names the state and country in the user's language", async () => {
  expect((await searchPlaces('agra', 'hi'))[0]).toEqual({
    label: 'Agra, उत्तर प्रदेश, भारत',
    lat: 27.183,
    lon: 78.017,
    coarse: false,
  });
});

it('tells a state from its towns by the coordinates alone', async () => {
  const places = [
    ...(await searchPlaces('puno', 'en')),
    ...(await searchPlaces('chandigarh', 'en')),
  ];
  expect(places.filter(({ coarse }) => coarse)).toHaveLength(2);
  for (const place of places) expect(Boolean(await stateCentredOn(place))).toBe(place.coarse);
});

it('names a point after the nearest town, on either side of the equator, or by its coordinates', async () => {
  const points = [
    { lat: 43.48, lon: -112.04 },
    { lat: -0.03, lon: -78.2 },
    { lat: 0, lon: 0 },
  ];
  expect(await Promise.all(points.map((point) => namePoint(point, 'es')))).toEqual([
    'Idaho Falls, Idaho, Estados Unidos',
    'Cangahua, Pichincha, Ecuador',
    '0.000, 0.000',
  ]);
});

it('gives at most eight valid places for any text', async () => {
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'san|~\t\n,1') }),
  );
  await fc.assert(
    fc.asyncProperty(texts, async (typed) => {
      placeSchema
        .array()
        .max(8)
        .parse(await searchPlaces(typed, 'en'));
    }),
    { seed: 1, numRuns: 60 },
  );
});

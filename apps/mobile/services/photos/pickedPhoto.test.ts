import { fittedSize, takenAtFromExif } from './pickedPhoto.ts';

it('shrinks the longest side to 1600 px, and enlarges nothing', () => {
  expect(fittedSize({ width: 3000, height: 4000 })).toEqual({ width: 1200, height: 1600 });
  expect(fittedSize({ width: 640, height: 480 })).toEqual({ width: 640, height: 480 });
});

it('reads an EXIF date in local time', () => {
  const takenAt = takenAtFromExif({ DateTimeOriginal: '2024:05:03 06:30:00' });
  expect(new Date(takenAt!)).toEqual(new Date(2024, 4, 3, 6, 30));
});

it.each(['0000:00:00 00:00:00', '1980:01:01 00:00:00', '2999:01:01 00:00:00', '', undefined])(
  'does not believe the date %p',
  (DateTimeOriginal) => expect(takenAtFromExif({ DateTimeOriginal })).toBeNull(),
);

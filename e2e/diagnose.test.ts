import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { blackPhoto, blightPhoto, sharedMissing } from '../apps/api/testing/samples.ts';
import { diagnose, giveFile, signIn, startDiagnosis, takePhoto } from './support/actions.ts';
import { useTrial, type Grower } from './support/trial.ts';

const trial = useTrial();

const latestAnalysis = async ({ api }: Grower) => (await api.get('/analyses')).body.items[0];

it.skipIf(sharedMissing)('shows late blight and URGENT without scrolling', async () => {
  const phone = await trial.openSignedOut();
  await signIn(phone, 'blight@example.org');
  await startDiagnosis(phone);
  await giveFile(phone, 'gallery', blightPhoto());
  await phone.tap('Diagnose this photo');

  expect(await phone.part('finding-name').innerText()).toBe('Late blight');
  expect(await phone.part('verdict').innerText()).toContain('URGENT');
  const verdict = (await phone.part('verdict').boundingBox())!;
  const footer = (await phone.control('button', 'Refine in chat').boundingBox())!;
  expect(verdict.y + verdict.height).toBeLessThan(footer.y);
});

it.skipIf(sharedMissing)(
  'acceptance 2: a clear leaf gets a full result and costs one',
  async () => {
    const grower = await trial.openGrower();
    await grower.see('Free analyses left: 5 of 5');
    await grower.expectAccessible();
    await diagnose(grower, blightPhoto());

    const [finding] = (await latestAnalysis(grower)).findings;
    for (const words of [
      finding.name,
      `${finding.confidence}% confidence`,
      finding.symptoms,
      finding.firstAction,
      grower.t(`common.urgency.${finding.urgency}`),
      'No agronomist has reviewed this advice',
    ]) {
      await grower.see(words);
    }
    await grower.expectAccessible();
    await grower.tap('Back');
    await grower.see('Free analyses left: 4 of 5');
  },
);

it('acceptance 3: a black photo gets its reason and tips, and costs nothing', async () => {
  const grower = await trial.openGrower();
  await takePhoto(grower, await blackPhoto());
  await grower.see('For a better photo');

  const { rejectReason, rejectMessage, tips } = await latestAnalysis(grower);
  expect(rejectReason).toBe('too_dark');
  for (const words of [rejectMessage, ...tips]) await grower.see(words);
  await grower.expectAccessible();
  await grower.tap('Take another photo');
  await grower.see('Free analyses left: 5 of 5');
  expect((await grower.api.get('/me')).body.freeAnalysesUsed).toBe(0);
});

it('names what is wrong with a file, and sends nothing', async () => {
  const grower = await trial.openGrower();
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  const whole = await sharp({
    create: { width: 400, height: 400, channels: 3, background: 'green', noise },
  })
    .jpeg()
    .toBuffer();
  await startDiagnosis(grower);

  for (const [file, error] of [
    [Buffer.alloc(0), 'This file is empty'],
    [Buffer.from('Notes from the north field'), 'This file is not a photo'],
    [whole.subarray(0, whole.length / 2), 'This photo is damaged or cut off'],
  ] as const) {
    await giveFile(grower, 'gallery', file);
    await grower.see(error);
  }
  await grower.expectAccessible();
  expect(await latestAnalysis(grower)).toBeUndefined();
});

it('keeps the date of a gallery photo, turns it upright and shrinks it to 1600 px', async () => {
  const grower = await trial.openGrower();
  const photo = await sharp(await blackPhoto(4000, 3000))
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD2: { DateTimeOriginal: '2024:05:03 06:30:00', OffsetTimeOriginal: '+05:30' },
    })
    .toBuffer();
  await startDiagnosis(grower);
  await giveFile(grower, 'gallery', photo, 'आलू.jpg');
  await grower.see('For a better photo');

  const { takenAt, photoUri } = await latestAnalysis(grower);
  expect(new Date(takenAt)).toEqual(new Date('2024-05-03T01:00:00Z'));
  const stored = await sharp((await grower.api.get(photoUri)).body).metadata();
  expect(stored).toMatchObject({ width: 1200, height: 1600 });
});

it('reads HEIC, and asks for the day when the photo has none', async () => {
  const grower = await trial.openGrower();
  const heic = join(import.meta.dirname, '../packages/diagnosis/src/photos/testing/quarters.heic');
  await startDiagnosis(grower);
  await giveFile(grower, 'gallery', readFileSync(heic));
  await grower.page.getByLabel('Day of the photo').fill('2024-05-03');
  await grower.expectAccessible();
  await grower.tap('Diagnose this photo');
  await grower.see('For a better photo');

  expect(new Date((await latestAnalysis(grower)).takenAt).toDateString()).toBe('Fri May 03 2024');
});

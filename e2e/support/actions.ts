import type { Scope } from '@potato/core';
import type { Phone } from './phone.ts';

export async function signIn({ t, type, tap, text }: Phone, email: string) {
  await type(t('signIn.email'), email);
  await tap(t('signIn.sendCode'));
  const notice = await text(t('signIn.trialCode', { code: '' })).innerText();
  await type(t('signIn.code'), /\d{6}/.exec(notice)![0]);
  await tap(t('signIn.submit'));
}

interface Shot {
  scope?: Scope;
  /** The name of a field. */
  field?: string;
}

/** From any tab to the step with the camera and the gallery. */
export async function startDiagnosis(phone: Phone, { scope = 'leaf', field }: Shot = {}) {
  const { t, openTab, choose, tap } = phone;
  await openTab('Diagnose');
  await choose(t(`common.scope.${scope}`));
  if (field) {
    await phone.page.getByRole('button', { name: t('diagnose.field') }).click();
    await choose(field);
  }
  await tap(t('common.next'));
}

export async function giveFile(
  { page, tap, t }: Phone,
  source: 'camera' | 'gallery',
  buffer: Buffer,
  name = 'photo.jpg',
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(t(`diagnose.${source}`)),
  ]);
  await chooser.setFiles({ name, mimeType: 'image/jpeg', buffer });
}

export async function takePhoto(phone: Phone, photo: Buffer, shot?: Shot) {
  await startDiagnosis(phone, shot);
  await giveFile(phone, 'camera', photo);
}

/** Takes the photo and waits for its diagnosis on Result. */
export async function diagnose(phone: Phone, photo: Buffer, shot?: Shot) {
  await takePhoto(phone, photo, shot);
  await phone.part('verdict').waitFor();
}

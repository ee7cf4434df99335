import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { useTestServer } from '../../../testing/testServer.ts';
import { sessions, signInCodes } from '../../db/tables/auth.table.ts';

const server = useTestServer();
const newEmail = () => `${randomUUID()}@example.org`;
const requestCode = (email: string, locale?: string) =>
  server.anonymous.post('/auth/request-code', { email, locale });
const verify = (email: string, code: string, locale?: string) =>
  server.anonymous.post('/auth/verify', { email, code, locale });
const wrongCode = (code: string) => String((Number(code) + 1) % 1e6).padStart(6, '0');

async function mailedCode(email: string, locale?: string) {
  expect((await requestCode(email, locale)).body).toEqual({});
  return server.mailbox.codeFor(email);
}

describe('signing in', () => {
  it('makes a free account in the chosen language', async () => {
    const email = newEmail();
    const { body } = await verify(email, await mailedCode(email, 'hi'), 'hi');
    expect(body.user).toMatchObject({ authId: email, locale: 'hi', plan: 'free', role: 'grower' });
  });

  it('takes capitals, stray spaces and a spaced code as the same', async () => {
    const grower = await server.signIn('ana@example.org');
    await requestCode('  Ana@Example.ORG ');
    const code = server.mailbox.codeFor('ana@example.org');
    const { body } = await verify('ANA@example.org\n', `${code.slice(0, 3)} ${code.slice(3)}`);
    expect(body.user.id).toBe(grower.id);
  });

  it('lets a code work once, even when sent several times at once', async () => {
    const email = newEmail();
    const code = await mailedCode(email);
    const replies = await Promise.all([1, 2, 3, 4].map(() => verify(email, code)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  });

  it('spends a code on five wrong guesses', async () => {
    const email = newEmail();
    const code = await mailedCode(email);
    await Promise.all([1, 2, 3, 4, 5].map(() => verify(email, wrongCode(code))));
    expect((await verify(email, code)).body.code).toBe('invalid_code');
    expect((await verify(email, await mailedCode(email))).status).toBe(200);
  });

  it('refuses an expired code, and an expired session', async () => {
    const [grower, email] = [await server.signIn(), newEmail()];
    const code = await mailedCode(email);
    await server.db.update(signInCodes).set({ expiresAt: new Date() });
    await server.db.update(sessions).set({ expiresAt: new Date() });
    expect((await verify(email, code)).body.code).toBe('invalid_code');
    expect((await grower.get('/me')).status).toBe(401);
  });

  it('mails an address five codes, and then says when to come back', async () => {
    const email = newEmail();
    const replies = await Promise.all(Array.from({ length: 8 }, () => requestCode(email)));
    const refused = replies.filter(({ status }) => status === 429);
    expect(refused).toHaveLength(3);
    expect(Number(refused[0]!.headers.get('retry-after'))).toBeGreaterThan(800);
    expect(server.mailbox.mails.filter(({ to }) => to === email)).toHaveLength(5);
  });

  it('stores and logs neither codes nor tokens', async () => {
    const grower = await server.signIn();
    const code = await mailedCode(grower.email);
    const stored = [
      await server.db.select().from(signInCodes),
      await server.db.select().from(sessions),
    ];
    const everything = JSON.stringify([stored, server.logs]);
    expect(everything).not.toContain(grower.token);
    expect(everything).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  it('outlasts the mail server going away, with the earlier code and the limits intact', async () => {
    const email = newEmail();
    const code = await mailedCode(email);
    await server.mailbox.stop();
    for (let attempt = 0; attempt < 6; attempt++) {
      const { status, body, headers } = await requestCode(email);
      expect([status, body.code, headers.has('retry-after')]).toEqual([
        503,
        'mail_unavailable',
        true,
      ]);
    }
    await server.mailbox.start();
    expect((await verify(email, code)).status).toBe(200);
    expect((await requestCode(email)).status).toBe(200);
  });

  it('refuses an address that would add a mail header', async () => {
    const { body } = await requestCode('ana@example.org\r\nBcc: eve@example.org');
    expect(body).toEqual({ code: 'invalid_input', message: expect.stringContaining('email') });
  });
});

it('signs out one device and leaves the other signed in', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email);
  expect((await phone.post('/auth/sign-out')).status).toBe(204);
  expect((await phone.get('/me')).status).toBe(401);
  expect((await tablet.get('/me')).status).toBe(200);
});

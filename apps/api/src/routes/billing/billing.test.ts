import { randomUUID } from 'node:crypto';
import { get } from 'node:http';
import { describe, expect, it } from 'vitest';
import { atOnce, countStatus } from '../../../testing/client.ts';
import { useTestServer } from '../../../testing/testServer.ts';
import { subscriptions, users } from '../../db/tables/users.table.ts';

const receiptFor = (period: string) => ({ receipt: `local:${period}:${randomUUID()}` });
const daysLeft = ({ proUntil }: any) => Math.round((Date.parse(proUntil) - Date.now()) / 864e5);

describe('the trial', () => {
  const server = useTestServer({ trial: true, env: { HOST: '192.0.2.1' } });

  it('sells Pro, which restoring does not lengthen and a shorter purchase does not cut', async () => {
    const [grower, year] = [await server.signIn(), receiptFor('year')];
    const { body: bought } = await grower.post('/billing/receipts', year);
    expect(bought.plan).toBe('pro');
    expect(daysLeft(bought)).toBeGreaterThanOrEqual(365);
    expect((await grower.post('/billing/receipts', year)).body).toEqual(bought);
    expect((await grower.post('/billing/receipts', receiptFor('month'))).body).toEqual(bought);
  });

  it('binds a receipt to one user', async () => {
    const [growers, receipt] = [await atOnce(3, () => server.signIn()), receiptFor('month')];
    const replies = await atOnce(3, (at) => growers[at]!.post('/billing/receipts', receipt));
    expect([countStatus(replies, 200), countStatus(replies, 400)]).toEqual([1, 2]);
  });

  it('ends Pro with its period, and refuses a spent or made-up receipt', async () => {
    const [grower, receipt] = [await server.signIn(), receiptFor('month')];
    await grower.post('/billing/receipts', receipt);
    await server.db.update(users).set({ proUntil: new Date() });
    await server.db.update(subscriptions).set({ currentPeriodEnd: new Date() });
    for (const refused of [receipt, receiptFor('decade'), { receipt: 'paid' }]) {
      expect((await grower.post('/billing/receipts', refused)).body.code).toBe('receipt_refused');
    }
    expect((await grower.get('/me')).body.plan).toBe('free');
  });

  it('shows the code, but only on loopback and under its own name', async () => {
    const { body } = await server.anonymous.post('/auth/request-code', { email: 'a@example.org' });
    expect(body.trialCode).toBe(server.mailbox.codeFor('a@example.org'));
    expect(server.url).toContain('127.0.0.1');
    const status = await new Promise((resolve) =>
      get(`${server.url}/health`, { headers: { host: 'example.org' } }, (reply) =>
        resolve(reply.resume().statusCode),
      ),
    );
    expect(status).toBe(403);
  });
});

describe('the production server', () => {
  const server = useTestServer();

  it('has no store, and grants nothing', async () => {
    const grower = await server.signIn();
    expect((await grower.get('/service')).body).toEqual({
      billing: 'none',
      weatherConnected: false,
    });
    expect((await grower.post('/billing/receipts', receiptFor('year'))).body.code).toBe(
      'not_on_sale',
    );
    const { body } = await grower.patch('/me', {
      plan: 'pro',
      proUntil: '2099-01-01T00:00:00Z',
      role: 'operator',
    });
    expect(body).toMatchObject({ plan: 'free', role: 'grower' });
  });
});

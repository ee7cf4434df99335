import { answerWith, sessionOf } from '../testing/server.ts';
import { client, once } from './client.ts';
import { startSession } from './session.store.ts';

const ok = { status: 200, data: {} };
const busy = (seconds: number) => ({
  status: 503,
  data: { code: 'overloaded', message: '' },
  headers: { 'retry-after': String(seconds) },
});

beforeEach(() => {
  jest.useFakeTimers();
  startSession(sessionOf('asha'));
});
afterEach(() => jest.useRealTimers());

it('waits as long as Retry-After says, and retries with the token it began with', async () => {
  const requests = answerWith(busy(5), ok);
  const call = client.post('/analyses', {}, { headers: once('key') });
  await jest.advanceTimersByTimeAsync(4900);
  expect(requests).toHaveLength(1);

  startSession(sessionOf('ben'));
  await jest.advanceTimersByTimeAsync(2000);
  await call;
  expect(requests[1]!.headers.Authorization).toBe('Bearer token-of-asha');
});

it.each([
  ['a POST without a key', () => client.post('/fields', {}), 1],
  ['a wait of minutes', () => client.get('/fields'), 300],
])('reports at once and does not repeat %s', async (_name, call, seconds) => {
  const requests = answerWith(busy(seconds), ok);
  await expect(call()).rejects.toMatchObject({ code: 'overloaded' });
  expect(requests).toHaveLength(1);
});

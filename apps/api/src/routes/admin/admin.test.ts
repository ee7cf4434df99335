import { expect, it } from 'vitest';
import { loadRealDiagnoser } from '../../../testing/samples.ts';
import { seedAnalysis } from '../../../testing/seed.ts';
import { useTestServer } from '../../../testing/testServer.ts';
import { grantOperator } from '../../users/grants.ts';

const server = useTestServer({ loadDiagnoser: loadRealDiagnoser });

it('shows an operator each rating with the revision that was rated', async () => {
  const [grower, operator] = [await server.signIn(), await server.signIn()];
  await grantOperator(server.context, { email: ` ${operator.email.toUpperCase()}`, revoke: false });
  const wrong = await seedAnalysis(server, grower.id, { late_blight: 0.6, early_blight: 0.4 });
  const right = await seedAnalysis(server, grower.id, { late_blight: 1 });
  const unrated = await seedAnalysis(server, grower.id);
  const rate = (id: string, rating: object) => grower.post(`/analyses/${id}/rating`, rating);

  await rate(right, { correct: false, correctLabel: 'pvy' });
  expect((await rate(right, { correct: true })).body).toMatchObject({
    correct: true,
    correctLabel: null,
  });
  const { body: rating } = await rate(wrong, {
    correct: false,
    correctLabel: 'frost',
    note: ' Ice ',
  });
  const { body: rated } = await grower.get(`/analyses/${wrong}`);
  expect(rated.rating).toEqual({ ...rating, note: 'Ice', revision: 1 });
  await grower.post(`/analyses/${wrong}/answers`, { questionId: 'white_mould', value: 'no' });

  const { body: first } = await operator.get('/admin/ratings?limit=1');
  const { body: second } = await operator.get(`/admin/ratings?limit=1&cursor=${first.nextCursor}`);
  expect([first.items[0].analysisId, second.items[0].analysisId]).toEqual([wrong, right]);
  const { items: flagged } = (await operator.get('/admin/ratings?incorrect=true')).body;
  expect(flagged).toMatchObject([rating]);
  expect(rated.findings).toMatchObject(flagged[0].findings);
  expect((await operator.get('/admin/accuracy')).body.items).toMatchObject([
    { label: 'late_blight', rated: 2, correct: 1 },
  ]);

  expect((await operator.get(flagged[0].photoUri)).headers.get('content-type')).toBe('image/jpeg');
  expect((await operator.get(`/admin/ratings/${unrated}/photo`)).status).toBe(404);
  expect((await operator.get(`/analyses/${wrong}`)).status).toBe(404);
});

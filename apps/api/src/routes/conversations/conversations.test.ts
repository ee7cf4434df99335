import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { atOnce, countStatus } from '../../../testing/client.ts';
import { loadRealDiagnoser } from '../../../testing/samples.ts';
import { seedAnalysis, seedField } from '../../../testing/seed.ts';
import { useTestServer } from '../../../testing/testServer.ts';
import { revisions } from '../../db/tables/analyses.table.ts';
import { grantPro } from '../../users/grants.ts';

const server = useTestServer({ loadDiagnoser: loadRealDiagnoser });
afterEach(() => vi.restoreAllMocks());

async function startChat() {
  const grower = await server.signIn();
  const analysisId = await seedAnalysis(server, grower.id);
  const { body: opened } = await grower.post(`/analyses/${analysisId}/conversations`);
  const path = `/conversations/${opened.id}`;
  return {
    grower,
    analysisId,
    opened,
    read: async () => (await grower.get(path)).body,
    send: (message: unknown, headers?: Record<string, string>) =>
      grower.post(`${path}/messages`, message, headers),
  };
}

describe('the free conversations', () => {
  it('are exactly three when six open at once; reopening is free, and Pro has more', async () => {
    const grower = await server.signIn();
    const ids = await atOnce(6, () => seedAnalysis(server, grower.id));
    const openAll = () => atOnce(6, (at) => grower.post(`/analyses/${ids[at]}/conversations`));
    const first = await openAll();
    expect([countStatus(first, 200), countStatus(first, 402)]).toEqual([3, 3]);
    expect((await openAll()).map(({ body }) => body)).toEqual(first.map(({ body }) => body));

    await grantPro(server.context, { email: grower.email, days: 1 });
    expect(countStatus(await openAll(), 200)).toBe(6);
    expect((await grower.get('/me')).body.freeChatsUsed).toBe(3);
  });

  it('count one that is opened several times at once as one', async () => {
    const grower = await server.signIn();
    const id = await seedAnalysis(server, grower.id);
    const replies = await atOnce(6, () => grower.post(`/analyses/${id}/conversations`));
    expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
    expect(replies.map(({ body }) => body.messages.length)).toEqual(Array(6).fill(1));
    expect((await grower.get('/me')).body.freeChatsUsed).toBe(1);
  });

  it("are not used by answering a result's questions, which stores revisions", async () => {
    const grower = await server.signIn();
    const id = await seedAnalysis(server, grower.id);
    const answer = (questionId: string, value: string) =>
      grower.post(`/analyses/${id}/answers`, { questionId, value });
    await answer('frost_night', 'yes');
    await answer('white_mould', 'no');
    const { body: frost } = await answer('spreading', 'no');
    expect(frost).toMatchObject({ revision: 4, conversationId: null });
    expect(frost.findings[0]).toMatchObject({ label: 'frost', revision: 4 });
    expect((await answer('spreading', 'no')).body).toEqual(frost);

    await answer('white_mould', 'yes');
    const { body: blight } = await answer('spreading', 'yes');
    expect([blight.findings[0].label, blight.previous.label]).toEqual(['late_blight', 'frost']);
    expect(await server.db.$count(revisions, eq(revisions.analysisId, id))).toBe(6);
    expect((await answer('spreading', 'perhaps')).body.code).toBe('invalid_input');
    expect((await grower.get('/me')).body.freeChatsUsed).toBe(0);
  });
});

describe('a message', () => {
  it('revises the diagnosis, and is stored with its reply', async () => {
    const { grower, analysisId, opened, send, read } = await startChat();
    expect(opened.question.options.length).toBeGreaterThan(1);
    await send({ text: 'There was a hard frost two nights ago' });
    const { body } = await send({ text: 'No white mould underneath, and it is not spreading' });
    expect(body.analysis.findings[0].label).toBe('frost');
    expect(body.analysis).toEqual((await grower.get(`/analyses/${analysisId}`)).body);
    expect(body.conversation).toEqual(await read());
    const { messages } = body.conversation;
    expect(messages.map(({ role }: any) => role[0]).join('')).toBe('auaua');
    expect(messages.at(-1)).toEqual(body.reply);
  });

  it('is stored once however it is retried', async () => {
    const { send, read } = await startChat();
    const retry = () => send({ contextTags: ['frost'] }, { 'Idempotency-Key': 'one' });
    const replies = [...(await atOnce(4, retry)), await retry()];
    expect(new Set(replies.map(({ body }) => body.reply.id)).size).toBe(1);
    expect((await read()).messages).toHaveLength(3);
  });

  it('loses no fact to another that is sent at the same moment', async () => {
    const { send, read } = await startChat();
    const facts = ['white_mould', 'spreading', 'frost_night', 'wilting'];
    await atOnce(4, (at) => send({ answer: { questionId: facts[at], value: 'yes' } }));
    expect((await read()).facts.map(({ id }: any) => id)).toEqual(expect.arrayContaining(facts));
  });

  it('is refused when empty or too long, and kept as text however odd', async () => {
    const { send } = await startChat();
    expect((await send({ text: '  ' })).status).toBe(400);
    expect((await send({ text: 'a'.repeat(2001) })).body.message).toContain('2000 characters');
    const { body } = await send({ text: "<b>\0'; drop table users; -- \ud83d 🥔 पाला" });
    expect(body.conversation.messages[1].text).toBe("<b>'; drop table users; --  🥔 पाला");
  });

  it('stays out of the log, and out of the thread, when storing it fails', async () => {
    const { send, read } = await startChat();
    const { diagnoser } = server.context;
    const chat = diagnoser.chat;
    vi.spyOn(diagnoser, 'chat').mockImplementationOnce(async (...turn) => ({
      ...(await chat(...turn)),
      reply: null as any,
    }));
    expect((await send({ text: 'my neighbour Aldous sprayed' })).status).toBe(500);
    expect(await read()).toMatchObject({ messages: [{ role: 'assistant' }], facts: [] });
    expect(server.logs.join('')).toContain('A request failed');
    expect(server.logs.join('')).not.toContain('Aldous');
  });
});

it('words old results and the damage record in the language that the user has now', async () => {
  const grower = await server.signIn();
  const fieldId = await seedField(grower, 'Lote Sur');
  const id = await seedAnalysis(server, grower.id, { late_blight: 1 }, fieldId);
  await grower.patch('/me', { locale: 'hi' });
  const { name } = (await grower.get(`/analyses/${id}`)).body.findings[0];
  expect(name).toMatch(/\p{Script=Devanagari}/u);
  const { text } = (await grower.get(`/analyses/${id}/record`)).body;
  expect([text.includes(name), text.includes('Lote Sur')]).toEqual([true, true]);
  expect((await grower.get('/catalogue')).body.items[0]).toMatchObject({
    label: 'late_blight',
    name,
  });
});

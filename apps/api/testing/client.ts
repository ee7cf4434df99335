import { randomUUID } from 'node:crypto';
import type { Mailbox } from './mailbox.ts';

type Headers = Record<string, string>;

/** Calls a server over HTTP. A reply's `body` is parsed JSON, or else a Buffer. */
export function clientOf(url: string, token?: string) {
  async function request(method: string, path: string, body?: unknown, headers: Headers = {}) {
    const json = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: json && typeof body !== 'string' ? JSON.stringify(body) : (body as any),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    const content: any = isJson ? JSON.parse(bytes.toString()) : bytes;
    return { status: response.status, headers: response.headers, body: content };
  }

  return {
    request,
    get: (path: string) => request('GET', path),
    post: (path: string, body?: unknown, headers?: Headers) => request('POST', path, body, headers),
    patch: (path: string, body: unknown) => request('PATCH', path, body),
    delete: (path: string) => request('DELETE', path),
    upload(photo: Buffer, parts: Record<string, string> = {}, headers?: Headers) {
      const { filename = 'photo.jpg', ...fields } = { scope: 'leaf', ...parts } as Headers;
      const form = new FormData();
      form.set('photo', new Blob([new Uint8Array(photo)]), filename);
      for (const [name, value] of Object.entries(fields)) form.set(name, value);
      return request('POST', '/analyses', form, headers);
    },
  };
}

export async function signIn(url: string, mailbox: Mailbox, email = `${randomUUID()}@example.org`) {
  await clientOf(url).post('/auth/request-code', { email });
  const { body } = await clientOf(url).post('/auth/verify', {
    email,
    code: mailbox.codeFor(email),
  });
  const token: string = body.token;
  return { ...clientOf(url, token), id: body.user.id as string, email, token };
}

export type Client = ReturnType<typeof clientOf>;
export type Grower = Awaited<ReturnType<typeof signIn>>;

/** The analysis once it has an outcome; on a busy machine an upload answers before that. */
export async function outcomeOf(client: Client, upload: { body: any }) {
  let analysis = upload.body;
  while (analysis.status === 'pending' || analysis.status === 'processing') {
    analysis = (await client.get(`/analyses/${analysis.id}?wait=true`)).body;
  }
  return analysis;
}

export const atOnce = <Result>(count: number, task: (index: number) => Promise<Result>) =>
  Promise.all(Array.from({ length: count }, (_, index) => task(index)));

export const countStatus = (replies: { status: number }[], wanted: number) =>
  replies.filter(({ status }) => status === wanted).length;

import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, which can go away and come back on the same port. */
export async function startMailbox() {
  const mails: { to: string; source: string }[] = [];
  let server: any;
  let port = 0;

  async function start() {
    server = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      async onData(stream: any, session: any, done: () => void) {
        mails.push({ to: session.envelope.rcptTo[0].address, source: await text(stream) });
        done();
      },
    });
    server.on('error', () => undefined);
    await once(server.listen(port, '127.0.0.1'), 'listening');
    port = server.server.address().port;
  }

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    mails,
    codeFor: (email: string) =>
      /^(\d{6})\r?$/m.exec(mails.findLast(({ to }) => to === email)!.source)![1]!,
    start,
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import fastify from 'fastify';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { z } from 'zod';
import { INBOX_PAGE } from './page';

interface Mail {
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

const HOST = '127.0.0.1';
const MOST_KEPT = 1_000;

/**
 * A real SMTP server that delivers nothing. At `url`: a page, `GET /messages?to=` (newest first), and
 * `POST /faults {down}`, which makes it turn every sender away.
 */
export async function startMailInbox({ print }: { print?: (text: string) => void } = {}) {
  const received: Mail[] = [];
  let down = false;

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, accept) =>
      accept(down ? Object.assign(new Error('Service not available'), { responseCode: 421 }) : null),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address: to } of envelope.rcptTo) {
          received.unshift({ to, subject, text, receivedAt: new Date().toISOString() });
          print?.(`Mail to ${to}: ${subject}\n  ${text.split('\n')[0]}`);
        }
        received.splice(MOST_KEPT);
        done();
      }, done);
    },
  });
  // A sender that is killed in mid-letter resets its connection.
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, HOST), 'listening');

  const web = fastify({ forceCloseConnections: true });
  web.get('/', (_request, reply) => reply.type('text/html').send(INBOX_PAGE));
  web.get<{ Querystring: { to?: string } }>('/messages', ({ query }) =>
    received.filter(({ to }) => query.to === undefined || to === query.to),
  );
  web.post('/faults', ({ body }) => ({ down } = z.object({ down: z.boolean() }).parse(body)));

  return {
    smtpUrl: `smtp://${HOST}:${(smtp.server.address() as AddressInfo).port}`,
    url: await web.listen({ host: HOST, port: 0 }),
    async stop() {
      await Promise.all([web.close(), new Promise<void>((closed) => smtp.close(closed))]);
    },
  };
}

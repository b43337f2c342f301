import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import type { ExpoPushErrorReceipt, ExpoPushReceipt, ExpoPushTicket } from 'expo-server-sdk';
import fastify from 'fastify';
import { z } from 'zod';

const MOST_KEPT = 1_000;
const MOST_MESSAGES_A_REQUEST = 100;
const MOST_PAYLOAD_BYTES = 4_096;

const failureCode = z.enum([
  'DeviceNotRegistered',
  'MessageRateExceeded',
  'MessageTooBig',
  'InvalidCredentials',
]);
const messageSchema = z.looseObject({ to: z.string() });
type Message = z.infer<typeof messageSchema>;

/** What one push token meets, in place of what it met before. */
const faultSchema = z.object({
  token: z.string(),
  ticket: failureCode.optional(),
  receipt: failureCode.optional(),
  tooManyRequests: z.int().default(0).describe('The next n requests that name the token answer 429'),
});

const failure = (error: z.infer<typeof failureCode>, token: string): ExpoPushErrorReceipt => ({
  status: 'error',
  message: `The notification to "${token}" failed: ${error}`,
  details: { error, expoPushToken: token },
});

const requestError = (code: string, message: string) => ({ errors: [{ code, message }] });

/**
 * Answers as Expo's push service is documented to; the SDK finds it through `EXPO_BASE_URL`.
 * Beside that: `GET /messages?to=` (what it accepted, newest first) and `POST /faults`.
 */
export async function startPushService() {
  const accepted: Message[] = [];
  const receipts = new Map<string, ExpoPushReceipt>();
  const faults = new Map<string, z.infer<typeof faultSchema>>();

  function ticketFor(message: Message): ExpoPushTicket {
    const fault = faults.get(message.to);
    if (fault?.ticket) return failure(fault.ticket, message.to);

    const id = randomUUID();
    const tooBig = Buffer.byteLength(JSON.stringify(message)) > MOST_PAYLOAD_BYTES;
    const lateFailure = tooBig ? 'MessageTooBig' : fault?.receipt;
    receipts.set(id, lateFailure ? failure(lateFailure, message.to) : { status: 'ok' });
    accepted.unshift(message);
    accepted.splice(MOST_KEPT);
    return { status: 'ok', id };
  }

  const app = fastify({ forceCloseConnections: true });
  await app.register(compress);

  app.post('/--/api/v2/push/send', async ({ body }, reply) => {
    const messages = z.array(messageSchema).parse([body].flat());
    if (messages.length > MOST_MESSAGES_A_REQUEST) {
      return reply.code(400).send(requestError('PUSH_TOO_MANY_NOTIFICATIONS', 'Send at most 100 at once.'));
    }
    const limited = messages.map(({ to }) => faults.get(to)).find((fault) => fault?.tooManyRequests);
    if (limited) {
      limited.tooManyRequests -= 1;
      return reply.code(429).send(requestError('TOO_MANY_REQUESTS', 'Too many notifications a second.'));
    }
    return { data: messages.map(ticketFor) };
  });

  app.post('/--/api/v2/push/getReceipts', ({ body }) => {
    const { ids } = z.object({ ids: z.array(z.string()) }).parse(body);
    return { data: Object.fromEntries(ids.map((id) => [id, receipts.get(id)])) };
  });

  app.get<{ Querystring: { to?: string } }>('/messages', ({ query }) =>
    accepted.filter(({ to }) => query.to === undefined || to === query.to),
  );

  app.post('/faults', ({ body }) => {
    const fault = faultSchema.parse(body);
    faults.set(fault.token, fault);
    return fault;
  });

  return { url: await app.listen({ host: '127.0.0.1', port: 0 }), stop: () => app.close() };
}

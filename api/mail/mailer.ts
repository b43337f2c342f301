import { createTransport } from 'nodemailer';
import type { ApiSettings } from '../settings';

export interface Letter {
  subject: string;
  text: string;
}

/** How codes and alerts reach an address. It rejects unless the letter was accepted for delivery. */
export interface Mailer {
  send(address: string, letter: Letter): Promise<void>;
}

const PATIENCE_MS = 15_000;

export function smtpMailer({ smtpUrl, mailFrom }: ApiSettings): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return {
    async send(address, letter) {
      await transport.sendMail({ ...letter, from: mailFrom, to: { name: '', address } });
    },
  };
}

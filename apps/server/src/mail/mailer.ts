import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

// Less than the app waits, so that it can show the cause.
const ANSWER_WITHIN = 8_000;

/** Always plain text, so that nothing a user wrote can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  delivery: 'mail' | 'terminal';
  send(mail: Mail): Promise<void>;
}

const terminalMailer: Mailer = {
  delivery: 'terminal',
  async send({ to, subject, text }) {
    const mail = `Mail to ${to}\nSubject: ${subject}\n\n${text}`;
    // A store's name must not be able to steer the terminal.
    console.log(`\n${mail.replace(/[^\P{Cc}\n]/gu, ' ')}\n`);
  },
};

export function createMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  if (!smtpUrl) return terminalMailer;
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: ANSWER_WITHIN,
    greetingTimeout: ANSWER_WITHIN,
    socketTimeout: ANSWER_WITHIN,
  });
  return {
    delivery: 'mail',
    async send({ to, subject, text }) {
      await transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text });
    },
  };
}

import { createTransport } from 'nodemailer';
import type { Config } from './config';

export interface Mailer {
  sendSignInCode(email: string, code: string): Promise<void>;
  /** To the address that an account had until now. */
  sendEmailChanged(oldEmail: string): Promise<void>;
}

// A server that cannot be reached is reported while the user waits. One that is only slow gets a minute a step.
const SMTP_TIMEOUTS = {
  dnsTimeout: 4000,
  connectionTimeout: 4000,
  greetingTimeout: 8000,
  socketTimeout: 60_000,
};

/** Local mode prints each code. Any mode mails it when SMTP_URL is set. */
export function createMailer({ mode, smtpUrl, mailFrom }: Config): Mailer {
  const transport = smtpUrl ? createTransport({ url: smtpUrl, ...SMTP_TIMEOUTS }) : undefined;
  async function send(to: string, subject: string, paragraphs: string[]): Promise<void> {
    await transport?.sendMail({ from: mailFrom, to, subject, text: paragraphs.join('\n\n') });
  }
  return {
    sendSignInCode(email, code) {
      if (mode === 'local') console.log(`Sign-in code for ${email}: ${code}`);
      return send(email, `${code} is your Teen Budget Planner code`, [
        `Your sign-in code is ${code}`,
        'It works once, for the next 10 minutes. Keep it to yourself.',
        'If you did not ask for it, you can ignore this email.',
      ]);
    },
    sendEmailChanged: (oldEmail) =>
      send(oldEmail, 'Your Teen Budget Planner email was changed', [
        'Your budget now signs in with a different email, and this one no longer opens it.',
        'If that was not you, open Settings on a device that is still signed in, and sign out all other devices.',
      ]),
  };
}

import { createTransport } from 'nodemailer';
import type { Config } from './config';

export interface Mailer {
  sendSignInCode(email: string, code: string): Promise<void>;
}

// Short enough that the app hears of a failure before its own 15-second timeout.
const SMTP_TIMEOUTS = {
  dnsTimeout: 4000,
  connectionTimeout: 4000,
  greetingTimeout: 4000,
  socketTimeout: 8000,
};

/** Local mode prints each code. Any mode mails it when SMTP_URL is set. */
export function createMailer({ mode, smtpUrl, mailFrom }: Config): Mailer {
  const transport = smtpUrl ? createTransport({ url: smtpUrl, ...SMTP_TIMEOUTS }) : undefined;
  return {
    async sendSignInCode(email, code) {
      if (mode === 'local') console.log(`Sign-in code for ${email}: ${code}`);
      await transport?.sendMail({
        from: mailFrom,
        to: email,
        subject: `${code} is your Teen Budget Planner code`,
        text: [
          `Your sign-in code is ${code}`,
          'It works once, for the next 10 minutes. Keep it to yourself.',
          'If you did not ask for it, you can ignore this email.',
        ].join('\n\n'),
      });
    },
  };
}

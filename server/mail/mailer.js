import nodemailer from 'nodemailer';

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

/** Mail through the plant's own SMTP server, or null if it has none. */
export function createMailer({ smtpUrl, mailFrom, publicUrl, log }) {
  if (!smtpUrl) return null;
  const transport = nodemailer.createTransport({ ...TIMEOUTS, url: smtpUrl });
  const from = mailFrom ?? {
    name: 'Work Permit',
    address: `work-permit@${new URL(publicUrl ?? smtpUrl).hostname}`,
  };
  const send = ({ to, subject, text }) =>
    transport.sendMail({ from, to: { name: to.name, address: to.email }, subject, text });

  return {
    send,
    /** For a code, which must not rest in the outbox. Resolves to whether the mail server took it. */
    async sendSecret(message) {
      try {
        await send(message);
        return true;
      } catch (error) {
        log.error(`Mail was not sent: ${error.message}`);
        return false;
      }
    },
    close: () => transport.close(),
  };
}

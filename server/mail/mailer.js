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
    /** For a code, which must not rest in the outbox. Nobody waits, so no answer reveals whether one was sent. */
    sendSecret: (message) =>
      void send(message).catch((error) => log.error(`Mail was not sent: ${error.message}`)),
    close: () => transport.close(),
  };
}

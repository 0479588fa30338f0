import nodemailer from 'nodemailer';

/** Mail through the plant's own SMTP server, or null if it has none. */
export function createMailer({ smtpUrl, mailFrom, publicUrl, log }) {
  if (!smtpUrl) return null;
  const transport = nodemailer.createTransport(smtpUrl);
  const from = mailFrom ?? {
    name: 'Work Permit',
    address: `work-permit@${new URL(publicUrl ?? smtpUrl).hostname}`,
  };
  return {
    /** Nobody waits for the mail server, so neither its speed nor its failure shows in an answer. */
    send({ to, subject, text }) {
      transport
        .sendMail({ from, to: { name: to.name, address: to.email }, subject, text })
        .catch((error) => log.error(`Mail was not sent: ${error.message}`));
    },
    close: () => transport.close(),
  };
}

import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { openPlant } from './openPlant.js';

/**
 * An SMTP server on loopback that can go down and come back. `received` has its messages as a mail program
 * reads them, and `refusals` maps an address to the code with which it is turned away.
 */
export async function openPostOffice(t) {
  let server;
  let port = 0;

  const office = {
    received: [],
    refusals: new Map(),
    /** Hands over a person's messages, and forgets them. */
    take({ email }) {
      const theirs = office.received.filter(({ recipients }) => recipients.includes(email));
      office.received = office.received.filter((message) => !theirs.includes(message));
      return theirs;
    },
    async start() {
      server = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onRcptTo({ address }, _session, done) {
          const responseCode = office.refusals.get(address);
          done(responseCode && Object.assign(new Error('Turned away'), { responseCode }));
        },
        async onData(stream, { envelope }, done) {
          const recipients = envelope.rcptTo.map(({ address }) => address);
          const message = await PostalMime.parse(await buffer(stream));
          office.received.push({ ...message, recipients });
          done();
        },
      });
      // A server process that is killed leaves its connections broken.
      server.on('error', () => {});
      await once(server.listen(port, '127.0.0.1'), 'listening');
      ({ port } = server.server.address());
    },
    stop: () => new Promise((resolve) => server.close(resolve)),
  };

  await office.start();
  t.after(office.stop);
  return Object.assign(office, { url: `smtp://127.0.0.1:${port}` });
}

export async function openMailingPlant(t, options) {
  // The post office closes first, and must not do so on a letter that is on its way.
  t.after(() => plant.core.sendMail());
  const office = await openPostOffice(t);
  const plant = await openPlant(t, {
    smtpUrl: office.url,
    publicUrl: 'https://permits.example.com',
    ...options,
  });
  /** All that has reached a person since they last looked, as one text. */
  async function mailOf(person) {
    await plant.core.sendMail();
    return office
      .take(person)
      .map(({ subject, text }) => `${subject}\n${text}`)
      .join('\n');
  }
  return { plant, office, mailOf };
}

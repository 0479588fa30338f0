import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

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

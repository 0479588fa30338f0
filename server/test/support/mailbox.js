import { EventEmitter, once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback. `next()` waits for the oldest unread message, as { to, text }. */
export async function openMailbox() {
  const unread = [];
  const arrivals = new EventEmitter();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      const unfolded = (await text(stream)).replaceAll('=\r\n', '');
      unread.push({ to: envelope.rcptTo[0].address, text: unfolded });
      arrivals.emit('message');
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  async function next() {
    while (unread.length === 0) await once(arrivals, 'message');
    return unread.shift();
  }

  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    unread,
    next,
    nextCode: async () => /code is (\d{6})/.exec((await next()).text)[1],
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}

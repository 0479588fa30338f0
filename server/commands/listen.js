import { buildApp } from '../app.js';
import { OperatorError } from '../core/operatorError.js';

const GRACE_MS = 10_000;

/** Takes no more requests and finishes those under way. A client that has stalled gets only so long. */
function stop(app) {
  setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
  return app.close();
}

/** Serves an open plant until the process is told to stop, and returns the port. */
export async function listen(core, { port, host, web, trustProxy }) {
  const app = await buildApp(core, { webDir: web, trustProxy });
  // For "localhost" Fastify starts a second server on ::1, whose requests it doesn't wait for when it closes.
  await app.listen({ port, host: host === 'localhost' ? '127.0.0.1' : host }).catch(async (error) => {
    await app.close();
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is taken. Choose another with --port.`
        : `Cannot listen on ${host}, port ${port} (${error.code}). Check --host and --port.`,
    );
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop(app));
  return app.server.address().port;
}

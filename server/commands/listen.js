import { buildApp } from '../app.js';
import { OperatorError } from '../core/operatorError.js';

/** Serves an open plant until the process is told to stop, and returns the port. */
export async function listen(core, { port, host, web }) {
  const app = await buildApp(core, { webDir: web });
  await app.listen({ port, host }).catch(async (error) => {
    await app.close();
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is taken. Choose another with --port.`
        : `Cannot listen on ${host}: ${error.message}`,
    );
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => app.close());
  return app.server.address().port;
}

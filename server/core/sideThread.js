import { Piscina } from 'piscina';

// PDFs and workbooks need libraries that are slow to load and large to keep. They are made in one thread, which
// starts with the first of them and ends when it has been idle for a while.

const thread = new Piscina({
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 5 * 60_000,
  // A download that has stalled must not keep a permit from being printed.
  concurrentTasksPerWorker: Infinity,
  atomics: 'disabled',
  resourceLimits: { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 256 },
  execArgv: [],
});
// A thread that fails between tasks is replaced by the next one. Unheard, its error would end the server.
thread.on('error', console.error);

/** A function that calls a module's export in that thread, with a copy of its one argument. */
export const inSideThread = (moduleUrl, name) => (argument, transferList) =>
  thread.run(argument, { filename: moduleUrl.href, name, transferList });

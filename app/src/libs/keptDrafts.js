import { serverNow } from './clock';
import storage from './storage';

const FOLDER = 'drafts/';
export const MOST_KEPT_DRAFTS = 30;

/** Editor text that the server doesn't have yet. It lies outside the cache, to outlast the end of a session. */
export default {
  read: async (name) => (await storage.read(FOLDER + name))?.values ?? null,
  write: (name, values) => storage.write(FOLDER + name, { name, values, typedAt: serverNow() }),
  remove: (name) => storage.remove(FOLDER + name),

  /** Text is left behind when a permit moves on without it, so only the latest is kept. */
  async prune() {
    const drafts = await storage.readUnder(FOLDER);
    const latest = drafts.sort((a, b) => b.typedAt - a.typedAt).slice(0, MOST_KEPT_DRAFTS);
    await storage.removeUnder(FOLDER, (key) => latest.some(({ name }) => key === FOLDER + name));
  },
};

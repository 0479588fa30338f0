import { serverNow } from './clock';
import storage from './storage';

const FOLDER = 'drafts/';
export const MOST_KEPT_DRAFTS = 30;

/** It kept the values alone. Without those that they began from, every difference from the stored draft is a clash. */
const fromFirstRelease = ({ draftId, ...values }) => ({
  values,
  saved: {
    performerIds: [],
    hazards: [],
    precautions: [],
    attachments: [],
    otherHazard: '',
    otherPrecaution: '',
  },
  etag: '"unknown"',
});

/** Editor text that the server doesn't have yet. It lies outside the cache, to outlast the end of a session. */
export default {
  async read(name) {
    const kept = await storage.read(FOLDER + name);
    return kept ? { ...kept, ...(!kept.saved && fromFirstRelease(kept.values)) } : null;
  },
  write: (name, snapshot) => storage.write(FOLDER + name, { ...snapshot, name, typedAt: serverNow() }),
  remove: (name) => storage.remove(FOLDER + name),

  /** Text is left behind when a permit moves on without it, so only the latest is kept. */
  async prune() {
    const drafts = await storage.readUnder(FOLDER);
    const latest = drafts.sort((a, b) => b.typedAt - a.typedAt).slice(0, MOST_KEPT_DRAFTS);
    await storage.removeUnder(FOLDER, (key) => latest.some(({ name }) => key === FOLDER + name));
  },
};

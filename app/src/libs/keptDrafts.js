import browserTab from './browserTab';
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

const ownSlot = (name) => `${name}#${browserTab.id}`;
const latestFirst = (a, b) => b.typedAt - a.typedAt;

/**
 * Editor text that the server doesn't have yet. It lies outside the cache, to outlast the end of a session. Each tab
 * writes to a slot of its own, and reads another's only when it has none.
 */
export default {
  async read(name) {
    const slots = (await storage.readUnder(FOLDER + name)).filter((slot) => slot.name.split('#')[0] === name);
    const kept = slots.find((slot) => slot.name === ownSlot(name)) ?? slots.sort(latestFirst)[0];
    return kept ? { ...kept, ...(!kept.saved && fromFirstRelease(kept.values)) } : null;
  },
  write: (name, snapshot) =>
    storage.write(FOLDER + ownSlot(name), { ...snapshot, name: ownSlot(name), typedAt: serverNow() }),
  remove: (name) => storage.remove(FOLDER + ownSlot(name)),

  /** Empties the slot of another tab whose text this one has taken up, unless more was typed there since. */
  async takeOver({ name, typedAt }) {
    if (name.endsWith(ownSlot(''))) return;
    if ((await storage.read(FOLDER + name))?.typedAt === typedAt) await storage.remove(FOLDER + name);
  },

  /** Text is left behind when a permit moves on without it, so only the latest is kept. */
  async prune() {
    const drafts = await storage.readUnder(FOLDER);
    const latest = drafts.sort(latestFirst).slice(0, MOST_KEPT_DRAFTS);
    await storage.removeUnder(FOLDER, (key) => latest.some(({ name }) => key === FOLDER + name));
  },
};

import { createSelector } from '@reduxjs/toolkit';
import { isOnRoll } from '../helpers/board';
import { clockReading } from '../libs/clock';
import DeviceFault from '../libs/DeviceFault';
import storage from '../libs/storage';
import { selectBusyRows, selectIdleRows, selectOutline } from './boardSlice';
import { selectOwner } from './sessionSlice';
import { fromStored, toStored } from './storeFormat';
import { takingTurns } from './turns';

// On the device, where `owner` is `<plant id>/<user id>`:
//   cache/<owner>/...     what the server last said; removed at sign-out
//   queue/<owner>/<id>    one queued item; kept until the server has answered it
//   ticks/<owner>         roll-call ticks; kept until the server has answered them
//   signing/<owner>       this device's keys, and whether the first run is done

// Android holds 6 MB in all and 2 MB a row. These leave the queue more than half.
const BUSY_CHARACTERS = 900_000;
const IDLE_CHARACTERS = 500_000;
const MOST_IDLE_ROWS = 1_500;
const PERMIT_CHARACTERS = 1_200_000;

const inTurn = takingTurns();

const nextTask = () => new Promise((resolve) => setTimeout(resolve));

// A poll replaces only the rows that changed, so each is measured once.
const sizes = new WeakMap();

function sizeOf(value) {
  if (!sizes.has(value)) sizes.set(value, JSON.stringify(value).length);
  return sizes.get(value);
}

function fitting(values, characters) {
  let left = characters;
  return values.filter((value) => {
    const size = sizeOf(value);
    if (size > left) return false;
    left -= size;
    return true;
  });
}

function busyToKeep(state) {
  // The roll call is read from these rows, so those with people go first, and it is told if any is left out.
  const manned = selectBusyRows(state).filter(isOnRoll);
  const rows = fitting(
    [...manned, ...selectBusyRows(state).filter((row) => !isOnRoll(row))],
    BUSY_CHARACTERS,
  );
  return { rows, outline: selectOutline(state), lacksPeople: rows.filter(isOnRoll).length < manned.length };
}

// Idle rows are many and seldom change, so they are written apart from the busy ones.
const firstIdle = createSelector([selectIdleRows, selectOutline], (rows, { inside }) => {
  const holders = rows.filter((row) => inside[row.id]);
  const stopped = rows.filter((row) => row.stopped);
  return [...new Set([...holders, ...stopped, ...rows.slice(0, MOST_IDLE_ROWS)])].slice(0, MOST_IDLE_ROWS);
});
const idleToKeep = (state) => fitting(firstIdle(state), IDLE_CHARACTERS);

function permitsToKeep({ permits, session }) {
  const isMyWork = ({ permit }) => session.inbox.work.some(({ id }) => id === permit.id);
  const entries = Object.values(permits);
  const soonestWork = entries
    .filter(isMyWork)
    .sort((a, b) => a.permit.plannedStart.localeCompare(b.permit.plannedStart));
  const lastBrowsed = entries.filter((entry) => !isMyWork(entry)).sort((a, b) => b.fetchedAt - a.fetchedAt);
  return fitting([...soonestWork, ...lastBrowsed], PERMIT_CHARACTERS);
}

// A board without a cursor is the one that was read from the device.
const isBoardFresh = ({ board }) => board.cursor !== null;

const PARTS = [
  {
    key: (owner) => `signing/${owner}`,
    watch: ({ session }) => [session.keys, session.firstRunDone],
    value: ({ session: { keys, firstRunDone } }) => ({ keys, firstRunDone }),
  },
  {
    key: (owner) => `cache/${owner}/session`,
    watch: ({ session }) => [session.user, session.plant, session.inbox, session.mustSetPassword],
    value: ({ session: { user, plant, inbox, mustSetPassword } }) => ({
      user,
      plant,
      inbox,
      mustSetPassword,
    }),
  },
  { key: (owner) => `ticks/${owner}`, watch: ({ ticks }) => [ticks], value: ({ ticks }) => ticks },
  {
    key: (owner) => `cache/${owner}/clock`,
    watch: ({ session }) => [session.syncedAt, session.triedAt],
    value: ({ session }) => ({ ...clockReading(), syncedAt: session.syncedAt }),
  },
  { key: (owner) => `cache/${owner}/permits`, watch: ({ permits }) => [permits], value: permitsToKeep },
  {
    key: (owner) => `cache/${owner}/board`,
    watch: (state) => [selectBusyRows(state), selectOutline(state)],
    value: busyToKeep,
    when: isBoardFresh,
    bulky: true,
  },
  { key: (owner) => `cache/${owner}/idle`, watch: firstIdle, value: idleToKeep, when: isBoardFresh },
];

const isSame = (before, after) =>
  before?.length === after.length && before.every((value, index) => value === after[index]);

/** Writes each part of the state to the device when it changes. */
export function persist(store) {
  const written = new Map();
  let scheduled = false;

  async function writeChanges() {
    scheduled = false;
    const state = store.getState();
    const owner = selectOwner(state);
    if (!owner) return written.clear();
    for (const part of PARTS.filter(({ when }) => when?.(state) ?? true)) {
      const key = part.key(owner);
      const watched = part.watch(state);
      if (isSame(written.get(key), watched)) continue;
      // A full disk must not stop the app. The part is tried again at the next change.
      await storage.write(key, toStored(part.value(state))).then(
        () => written.set(key, watched),
        () => written.delete(key),
      );
      if (part.bulky) await nextTask();
    }
  }

  return store.subscribe(() => {
    // In a task of its own, so that the screen is drawn first.
    if (!scheduled) setTimeout(inTurn, 0, writeChanges);
    scheduled = true;
  });
}

const readQueue = async (owner) =>
  (await storage.readUnder(`queue/${owner}/`)).sort((a, b) => a.position - b.position);

/** A place at the end of the queue. No clock can be trusted to give the order. */
export const nextPosition = async (owner) => ((await readQueue(owner)).at(-1)?.position ?? 0) + 1;

export const loadOwner = (owner) =>
  inTurn(async () => {
    const [signing, session, ticks, clock, permits, busy, idle] = await Promise.all(
      PARTS.map((part) => part.key(owner)).map(async (key) => fromStored(key, await storage.read(key))),
    );
    const queue = await readQueue(owner);
    // The two lists are written one after the other, so a row may be in both.
    const rows = busy && [...new Map([...(idle ?? []), ...busy.rows].map((row) => [row.id, row])).values()];
    return {
      session: { ...session, ...signing },
      clock,
      permits: permits ?? [],
      rows,
      outline: busy?.outline,
      lacksPeople: busy?.lacksPeople,
      queue,
      ticks: ticks ?? {},
    };
  });

export const forgetCache = (owner) => inTurn(() => storage.removeUnder(`cache/${owner}/`));

export const forgetOtherPlants = (plantId) =>
  inTurn(() => storage.removeUnder('cache/', (key) => key.startsWith(`cache/${plantId}/`)));

export async function saveItem(owner, item) {
  const write = () => storage.write(`queue/${owner}/${item.id}`, item);
  await write()
    .catch(() => storage.removeUnder('cache/', (key) => !key.endsWith('/board')).then(write))
    .catch(() => {
      throw new DeviceFault(
        'storage_full',
        'This device has no room to store that. Free some space and try again.',
      );
    });
}

export const removeItem = (owner, id) => storage.remove(`queue/${owner}/${id}`);

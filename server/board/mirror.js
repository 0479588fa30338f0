import { columnOf } from '../db/rows.js';
import { audienceOf, EVERYONE, noticesFor, REVIEWS } from './audience.js';
import { createChangeLog } from './changeLog.js';
import { loadSites } from './sites.js';

const isBusy = (site) => site.permits.length + site.alerts.length > 0 || Boolean(site.failedGasTest);

async function reviewNews(changedRowsOf) {
  for (const table of ['qualifications', 'papers', 'users'])
    if (await changedRowsOf(table).first('id')) return [REVIEWS];
  return [];
}

/**
 * The live part of the plant, held in memory so that a poll needs no query. It follows the database by
 * revision, and never holds finished work, so its cost doesn't grow with the plant's history.
 */
export function createMirror({ read, hasOtherWriters }) {
  const sites = new Map();
  const busy = new Map();
  /** For each audience key, the ids of the sites that concern it. */
  const concerning = new Map();
  const changes = createChangeLog();
  const newsAt = new Map();
  /** Sites that our own writes have loaded already. */
  const committed = new Map();
  const userListeners = [];
  let plant;
  let revision = -1;
  let startedAt;

  let wanted = 1;
  /** What a caller that doesn't ask for a recheck must wait for. A recheck may be held up by a long write. */
  let needed = wanted;
  let reached = 0;
  let refreshing = null;

  async function readChanges(scope) {
    const since = (table) => scope.db(table).where('revision', '>', revision);
    const changed = await since('locations').select('id', 'revision');
    const atHand = (location) => committed.get(location.id)?.revision === location.revision;
    const ready = changed.filter(atHand).map(({ id }) => committed.get(id));
    const loaded = await loadSites(
      scope,
      columnOf(
        changed.filter((location) => !atHand(location)),
        'id',
      ),
    );
    const isFirst = revision < 0;
    return {
      changedSites: [...ready, ...loaded].sort((a, b) => a.revision - b.revision),
      changedUserIds: isFirst ? [] : await since('users').pluck('id'),
      otherAudience: isFirst
        ? []
        : [...(await since('notices').pluck('userId')).map(noticesFor), ...(await reviewNews(since))],
    };
  }

  function apply(scope, { changedSites, changedUserIds, otherAudience }) {
    const tell = (keys) => keys.forEach((key) => newsAt.set(key, scope.revision));
    for (const site of changedSites) {
      const [before, after] = [sites.has(site.id) ? audienceOf(sites.get(site.id)) : [], audienceOf(site)];
      for (const key of before) concerning.get(key).delete(site.id);
      for (const key of after) concerning.set(key, (concerning.get(key) ?? new Set()).add(site.id));
      tell([...before, ...after]);
      sites.set(site.id, site);
      changes.note(site);
      if (isBusy(site)) busy.set(site.id, site);
      else busy.delete(site.id);
      if (committed.get(site.id)?.revision <= site.revision) committed.delete(site.id);
    }

    tell([...changedUserIds, ...otherAudience]);
    if (scope.plant.settingsRevision > revision) tell([EVERYONE]);
    if (changedUserIds.length > 0) userListeners.forEach((listener) => listener(new Set(changedUserIds)));
    startedAt ??= scope.revision;
    revision = scope.revision;
  }

  async function refresh() {
    const target = wanted;
    await read(null, async (scope) => {
      if (scope.revision !== revision) apply(scope, await readChanges(scope));
      plant = scope.plant;
    });
    reached = target;
  }

  async function reach(target) {
    while (reached < target) await (refreshing ??= refresh().finally(() => (refreshing = null)));
  }

  return {
    get plant() {
      return plant;
    },
    get revision() {
      return revision;
    },

    noteCommit(touchedSites) {
      for (const site of touchedSites) committed.set(site.id, site);
      wanted += 1;
      needed = wanted;
    },

    /** Waits until the mirror shows every write that finished before this call. Callers share one refresh. */
    catchUp({ recheck = hasOtherWriters } = {}) {
      if (recheck) wanted += 1;
      const target = recheck ? wanted : needed;
      return reached < target ? reach(target) : undefined;
    },

    onUsersChanged: (listener) => userListeners.push(listener),

    busySites: () => busy.values(),
    sitesConcerning: (keys) =>
      [...new Set(keys.flatMap((key) => [...(concerning.get(key) ?? [])]))].map((id) => sites.get(id)),
    sitesChangedAfter: (since) => changes.idsAfter(since).map((id) => sites.get(id)),

    /** What happened before the mirror started is unknown, and so counts as news. */
    hasNews: (keys, since) => since < startedAt || keys.some((key) => newsAt.get(key) > since),
  };
}

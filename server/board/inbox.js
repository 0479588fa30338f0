import { awaitedAction, hearsOf, openCheckInOf, orderAt } from '#rules';
import { seesAlert, seesCompany } from '../access/visibility.js';
import { alertOf } from '../alerts/present.js';
import { countToReview } from '../documents/documents.js';
import { noticesOf } from '../notices/routes.js';
import { publicPlant } from '../plant/describe.js';
import { audienceKeysOf, storedKeysOf } from './audience.js';

const NOTICES_IN_INBOX = 50;

const sitesConcerning = (mirror, user) => mirror.sitesConcerning(audienceKeysOf(user));

const isReadable = (permit, user) => !permit.leftBehind && seesCompany(user, permit.companyId);

const permitsAt = (sites, user) =>
  sites.flatMap(({ permits }) => permits).filter((permit) => isReadable(permit, user));

/** The user's own visits, and those that they vouched for, which no permit on their device would show rightly. */
const strayVisitsAt = (sites, user) =>
  sites
    .flatMap(({ permits }) => permits)
    .filter((permit) => !isReadable(permit, user))
    .flatMap(({ id: permitId, number, place, checkIns }) =>
      checkIns
        .filter(({ userId, byId }) => [userId, byId].includes(user.id))
        .map(({ id, userId, name, byId, inAt }) => ({
          ...{ id, userId, name, byId, inAt, permitId },
          permitNumber: number,
          locationName: place.name,
          order: orderAt(place),
        })),
    );

function awaitedAmong(permits, { user, plant, now }) {
  const awaited = new Map();
  for (const permit of permits) {
    const action = awaitedAction({ permit, user, plant, now });
    if (action) awaited.set(permit.id, action);
  }
  return awaited;
}

/** For each permit that waits for this user, the action that it waits for. */
export const awaitedActions = (mirror, user, now) =>
  awaitedAmong(permitsAt(sitesConcerning(mirror, user), user), { user, plant: mirror.plant, now });

/** The issuer signs on submitting and a performer on checking in, so neither needs to be asked. */
const ASKED_FOR = ['sign_area', 'sign_safety', 'sign_handback'];

const signaturesAsked = (permits, awaited) =>
  permits
    .filter(({ id }) => ASKED_FOR.includes(awaited.get(id)))
    .map(({ id, number, version, place }) => ({
      permitId: id,
      number,
      version,
      locationName: place.name,
      action: awaited.get(id),
    }));

// Keyed by the user as their session holds them, so it is forgotten when they change or the session is.
const storedParts = new WeakMap();

async function storedPartOf({ mirror, read }, user) {
  const known = storedParts.get(user);
  if (known && !mirror.hasNews(storedKeysOf(user), known.revision)) return known.part;
  return read(user, async (scope) => {
    const part = {
      notices: await noticesOf(scope.db, user)
        .whereNull('readAt')
        .orderBy('createdAt', 'desc')
        .limit(NOTICES_IN_INBOX),
      toReview: await countToReview(scope),
    };
    storedParts.set(user, { part, revision: scope.revision });
    return part;
  });
}

/** Everything that concerns one user now. It rides on the board's poll whenever it may have changed. */
export async function inboxOf(core, user) {
  const { mirror } = core;
  const { plant } = mirror;
  const now = core.clock.now();
  const isMine = (permit) => permit.performerIds.includes(user.id) || openCheckInOf(permit, user.id);
  const sites = sitesConcerning(mirror, user);
  const permits = permitsAt(sites, user);
  const awaited = awaitedAmong(permits, { user, plant, now });

  return {
    user,
    plant: { ...publicPlant(core, plant), settings: plant.settings },
    waiting: awaited.size,
    toSign: signaturesAsked(permits, awaited),
    work: permits.filter(isMine).map(({ id, place }) => ({ id, revision: place.revision })),
    strayVisits: strayVisitsAt(sites, user),
    alerts: sites
      .flatMap((site) =>
        site.alerts
          .filter((alert) => seesAlert(user, alert) && hearsOf(user, alert, site.place))
          .map((alert) => alertOf({ user, plant, now }, alert, site.place)),
      )
      .sort((a, b) => b.deliveredAt.localeCompare(a.deliveredAt)),
    ...(await storedPartOf(core, user)),
  };
}

import {
  addedDemands,
  contentChanges,
  contentInForce,
  instructionChanges,
  isFinished,
  isLapsed,
  permitActions,
  placeChanges,
  signedDemands,
} from '#rules';
import { permitFor } from '../access/visibility.js';
import { alertsQuery } from '../alerts/load.js';
import { presentAlerts } from '../alerts/present.js';
import { tagged } from '../core/tags.js';
import { groupBy, indexById } from '../db/rows.js';
import { withNamesOfTheDay } from '../evidence/names.js';
import { gasTestIdsIn, gasTestsQuery } from '../gas/load.js';
import { allowingForRename } from '../locations/places.js';
import { CHECK_IN_NAMES, checkInsQuery } from '../presence/load.js';
import { signatureOf } from '../signatures/present.js';
import { historyOf } from './history.js';
import { loadPermit } from './load.js';

/** A signer must see all that is new since the last approval, also what came with a version that was rejected. */
function changesOf(permit) {
  const earlier = permit.versions.filter(({ version }) => version < permit.version);
  const baseline = earlier.findLast(({ approvedAt }) => approvedAt) ?? earlier.at(-1);
  return {
    changes: baseline ? contentChanges(baseline.content, permit.content) : [],
    changedSince: baseline?.version ?? null,
  };
}

/** What has changed around an open permit since its content was fixed, in sentences. */
async function newsOf({ db, plant: { settings } }, permit) {
  if (isFinished(permit)) return { placeChanges: [], typeChanges: [] };
  const content = contentInForce(permit);
  const location = await allowingForRename(db, content.location, permit.place);
  return {
    placeChanges: [...placeChanges(location, permit.place), ...instructionChanges(content, settings)],
    typeChanges: addedDemands(signedDemands(content), permit.demands),
  };
}

/** Its own tests, and those taken for other work that have stopped it. */
async function gasTestsOf(db, permit, history) {
  const ids = [...gasTestIdsIn(history), permit.failedGasTest?.id].filter(Boolean);
  const tests = await gasTestsQuery(db).whereIn('gasTests.id', ids);
  // What was measured for it at another location doesn't count here.
  const counted = tests.filter(
    ({ permitId, locationId }) => permitId !== permit.id || locationId === permit.locationId,
  );
  return isFinished(permit) ? withNamesOfTheDay(db, counted, { locationName: ['locationId'] }) : counted;
}

const REASONS_TO_STOP = ['permit.stopped_again', 'gas_test.failed', 'gas_test.stopped_work'];

/** What a permit's tag follows. The first check-in makes it active, and that outdates nobody's screen. */
const factsOf = ({ contentHash, gasTestAsked, epoch, state, safetyHold }, history) => ({
  ...{ contentHash, gasTestAsked, epoch, safetyHold },
  state: state === 'active' ? 'approved' : state,
  stops: history.filter(({ type }) => REASONS_TO_STOP.includes(type)).length,
});

/** A permit as this user may see it, with what they may do. It holds all that the rules need offline. */
export async function presentPermit(scope, id) {
  const { db, user, now } = scope;
  const { crew, ...permit } = await loadPermit(scope, id);
  const signatures = await db('signatures').where({ permitId: id }).orderBy(['receivedAt', 'at']);
  const signaturesOn = groupBy(signatures.map(signatureOf), 'version');
  const open = indexById(permit.checkIns);
  const visits = await checkInsQuery(db).where('checkIns.permitId', id);
  const checkIns = await withNamesOfTheDay(db, visits, CHECK_IN_NAMES);
  const alerts = await alertsQuery(db).where('alerts.permitId', id).orderBy('alerts.createdAt', 'desc');
  const history = await historyOf(scope, id, { signatures, checkIns, alerts });
  const approved = permit.proposed && permit.inForce;

  return permitFor(user, {
    ...tagged(permit, factsOf(permit, history)),
    ...permitActions({ ...scope, permit }),
    ...changesOf(permit),
    ...(await newsOf(scope, permit)),
    approvedContent: approved?.content ?? null,
    approvedContentHash: approved?.contentHash ?? null,
    revision: permit.place.revision,
    lapsed: isLapsed(permit, now),
    signatures: signaturesOn(permit.version),
    checkIns: checkIns.map((checkIn) => open.get(checkIn.id) ?? checkIn),
    gasTests: await gasTestsOf(db, permit, history),
    alerts: await presentAlerts(scope, alerts),
    versions: permit.versions
      .filter(({ version }) => version !== permit.version)
      .map((version) => ({ ...version, signatures: signaturesOn(version.version) })),
    history,
  });
}

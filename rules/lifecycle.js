import { blockRefusal } from './conflicts.js';
import { gasTesterRefusal, gasTestRefusal } from './gas.js';
import * as guard from './guards.js';
import { hasRole, isAuthorityAt, supervises } from './people.js';
import { contentInForce, openCheckInOf, UNFINISHED_STATES, WORKABLE_STATES } from './permit.js';

const party = (phrase, includes) => ({ phrase, includes });

const anIssuer = party('an issuer', (user) => hasRole(user, 'issuer'));
const aSafetyOfficer = party('a safety officer', (user) => hasRole(user, 'safety_officer'));
const anotherIssuer = party(
  'another issuer',
  (user, permit) => hasRole(user, 'issuer') && permit.issuerId !== user.id,
);
// A contractor's request has no issuer until one takes it.
const itsIssuer = party(
  "the permit's issuer",
  (user, permit) => hasRole(user, 'issuer') && (permit.issuerId ?? user.id) === user.id,
);
const anIssuerOfARequest = party(
  'an issuer who answers a request',
  (user, permit) => isRequest(permit) && hasRole(user, 'issuer'),
);
const itsRequester = party(
  'the contractor whose request is still waiting for an issuer',
  (user, permit) => !permit.issuerId && supervises(user, permit.companyId),
);
const itsAuthority = party("the location's area authority", (user, permit) =>
  isAuthorityAt(permit.place, user),
);
const itsPerformer = party('a listed performer', (user, permit) => permit.performerIds.includes(user.id));
const itsCrew = party('a performer who was approved for the work', (user, permit) =>
  contentInForce(permit).performers.some(({ id }) => id === user.id),
);

const anyoneOnTheJob = party(
  'a performer on the job',
  (user, permit) =>
    Boolean(openCheckInOf(permit, user.id)) ||
    [permit, ...permit.versions].some(({ content }) => content.performers.some(({ id }) => id === user.id)),
);
const itsSupervisor = party("the crew's supervisor", (user, permit) => supervises(user, permit.companyId));
const aGasTester = party(
  "the location's area authority, a safety officer or an issuer",
  (user, permit) => !gasTesterRefusal(user, permit.place),
);

export const isRequest = (permit) =>
  Boolean(permit.requestedById) && permit.state === 'draft' && permit.version === 1;

const approval = (step, by) => ({
  by: [by],
  from: ['pending_signatures'],
  needs: [guard.stepOpen(step), guard.independent(step), guard.notLapsed, guard.eligibleIfLastApproval],
});

/**
 * The life of a permit: who may do what (`by`), in which states (`from`, and also any in which `orWhen`
 * holds), what must hold (`needs`), and where it leads (`to`).
 *
 * Stopping work suspends an active permit, and holds an approved one until it is resumed.
 *
 * Three moves have no row of their own. The last required signature leads to `approved`, the first check-in to
 * `active` (checkIn.js), and whoever could sign a step other than `close` may reject instead, back to `draft`.
 */
export const LIFECYCLE = {
  edit: { by: [itsIssuer, itsRequester], from: ['draft'] },
  take: { by: [anotherIssuer], from: ['draft'] },
  decline: { by: [anIssuerOfARequest], from: ['draft'], to: 'cancelled' },
  submit: {
    by: [itsIssuer],
    from: ['draft'],
    needs: [guard.hasPerformers, guard.notLapsed, guard.everyoneEligible],
    to: 'pending_signatures',
  },
  sign_issue: approval('issue', itsIssuer),
  sign_area: approval('area', itsAuthority),
  sign_safety: approval('safety', aSafetyOfficer),
  sign_accept: {
    by: [itsPerformer],
    from: WORKABLE_STATES,
    needs: [guard.notYetAccepted, guard.notLapsed, guard.witnessEligible],
  },
  gas_test: { by: [aGasTester], from: UNFINISHED_STATES },
  suspend: { by: [anIssuer, aSafetyOfficer], from: ['active'], to: 'suspended' },
  stop_work: {
    by: [anyoneOnTheJob, itsSupervisor, itsAuthority, anIssuer, aSafetyOfficer],
    from: ['approved', 'active', 'suspended'],
    needs: [guard.notYetStopped],
  },
  resume: {
    by: [anIssuer, aSafetyOfficer],
    from: ['suspended'],
    orWhen: ({ heldAt }) => Boolean(heldAt),
    needs: [
      guard.releasedBySafety,
      guard.areaNotStopped,
      guard.notLapsed,
      guard.thoseInsideEligible,
      gasTestRefusal,
      blockRefusal,
    ],
    to: 'active',
  },
  new_version: { by: [anIssuer], from: ['pending_signatures', 'approved', 'suspended'], to: 'draft' },
  sign_close: {
    by: [itsCrew, anIssuer, aSafetyOfficer],
    from: ['active', 'suspended', 'handback'],
    orWhen: ({ startedAt, state }) => Boolean(startedAt) && UNFINISHED_STATES.includes(state),
    needs: [guard.notYetSignedOff],
    to: 'handback',
  },
  sign_handback: {
    by: [itsAuthority],
    from: ['handback'],
    needs: [guard.independent('handback')],
    to: 'closed',
  },
  cancel: {
    by: [anIssuer, aSafetyOfficer, itsRequester],
    from: UNFINISHED_STATES,
    needs: [guard.workNotStarted],
    to: 'cancelled',
  },
};

/**
 * A queued action is void once the epoch has risen. It stays put for the moves that the crew is waiting
 * for, so that the last signature, the end of a hold or a colleague's check-in voids nothing.
 */
export const raisesEpoch = (from, to) => to !== 'approved' && !(from === 'approved' && to === 'active');

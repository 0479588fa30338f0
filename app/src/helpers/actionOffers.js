import { WORKABLE_STATES } from '@work-permit/rules';
import { ACTION_LOOK } from '../constants/permitActions';

/** The footer leads with the first of these that is on offer, and puts one of its companions beside it. */
const LEADS = {
  sign_issue: ['new_version'],
  sign_area: ['reject'],
  sign_safety: ['reject'],
  sign_handback: ['reject'],
  check_out: ['sign_close'],
  check_in: ['sign_accept', 'sign_close'],
  take: ['decline'],
  submit: ['edit'],
  edit: ['cancel'],
  resume: ['new_version', 'sign_close'],
  suspend: ['sign_close'],
  gas_test: ['new_version'],
  new_version: [],
  sign_close: [],
};

/** The action that lifts a hold-up, by the hold-up's code. */
const REMEDIES = { gas_test: 'gas_test', lapsed: 'new_version' };

function labelOf(action, permit, user) {
  if (action === 'take') return permit.issuerId ? 'Take over' : 'Take request';
  if (action === 'sign_close' && permit.state === 'handback') return 'Sign off';
  if (action === 'sign_close' && permit.performerIds.includes(user.id)) return 'Request close';
  return ACTION_LOOK[action].label;
}

/**
 * This person's actions on a permit, as { lead, companion, rest }. An offer is the action's look, with the
 * refusal in `heldUp` if it cannot be taken yet.
 */
export default function actionOffers(permit, user, { gasTestDue }) {
  const offers = Object.entries(ACTION_LOOK)
    .filter(([action]) => permit.actions.includes(action) || permit.blocked[action])
    .map(([action, look]) => ({
      ...look,
      action,
      label: labelOf(action, permit, user),
      heldUp: permit.blocked[action],
    }));
  const offerOf = (action) => offers.find((offer) => offer.action === action);

  const deservesLead = ({ action, heldUp }) =>
    action === 'gas_test'
      ? gasTestDue && [...WORKABLE_STATES, 'suspended'].includes(permit.state)
      : heldUp?.code !== 'same_signer';
  const lead = Object.keys(LEADS)
    .map(offerOf)
    .find((offer) => offer && deservesLead(offer));
  const companion =
    lead &&
    [REMEDIES[lead.heldUp?.code], ...LEADS[lead.action]].map(offerOf).find((offer) => offer && !offer.heldUp);

  return { lead, companion, rest: offers.filter((offer) => offer !== lead && offer !== companion) };
}

import { checkInOutlook, hasAccepted } from '@work-permit/rules';
import { asExpected } from '../redux/overlay';

/** The refusals that can be told from the permit alone. The rest turn on the attempt, such as its position. */
const FORESEEABLE = [
  'not_listed',
  'not_workable',
  'too_early',
  'lapsed',
  'outside_hours',
  'not_eligible',
  'gas_test',
  'conflict',
];

export const verdictOf = ({ code }) => (code === 'no_answer' ? 'Not known yet' : 'Not checked in');

export const visitCountOf = ({ checkIns }, userId) =>
  checkIns.filter((visit) => visit.userId === userId).length;

/** A refused check-in as it stands now, or null once its cause has gone or its person has been in. */
export default function standingRefusal({ refusal, visitCount }, { permit, forUserId, ...context }) {
  if (!refusal || visitCountOf(permit, forUserId) !== visitCount) return null;
  if (refusal.code === 'not_accepted') return hasAccepted(permit, forUserId) ? null : refusal;
  return FORESEEABLE.includes(refusal.code)
    ? checkInOutlook({ ...context, permit: asExpected(permit), forUserId })
    : refusal;
}

import {
  eligibilityRefusal,
  hasAccepted,
  isCheckedInProperly,
  isFinished,
  openCheckInOf,
  openCheckIns,
  reasonToLeave,
  WORKABLE_STATES,
} from '@work-permit/rules';
import { asExpected } from '../redux/overlay';

/** Whether the user has a crew to take in and out under this permit. */
export const isLeading = (permit, user) =>
  permit.crewLeadId === user.id && Boolean(permit.approvedAt ?? permit.startedAt) && !isFinished(permit);

/** The listed performers and anybody else still inside, each with where they stand and what can come next. */
export default function crewOf(permit, context) {
  const { performers } = permit.content;
  const isListed = (id) => permit.performerIds.includes(id);
  const unlisted = openCheckIns(permit)
    .filter(({ userId }) => !isListed(userId))
    .map(({ userId, name }) => ({ id: userId, name }));
  const expected = asExpected(permit);
  const isWorkable = WORKABLE_STATES.includes(expected.state);
  const barOf = (id) => eligibilityRefusal(permit.shortfalls.filter(({ userId }) => userId === id))?.message;
  const mayVouch = !barOf(context.user.id);

  return [...performers, ...unlisted].map(({ id, name }) => {
    const checkIn = openCheckInOf(permit, id);
    const isAtWork = Boolean(checkIn) && isCheckedInProperly(permit, checkIn);
    const accepted = hasAccepted(permit, id);
    const mayStart = isWorkable && mayVouch && isListed(id) && !isAtWork;
    return {
      id,
      name,
      checkIn,
      isAtWork,
      whyLeave: checkIn && reasonToLeave(expected, checkIn, context)?.why,
      checkOutUnconfirmed: permit.checkIns.some((visit) => visit.userId === id && visit.outUnconfirmed),
      accepted,
      mayStart,
      acceptanceUnconfirmed: permit.signatures.some(
        (signed) => signed.forUserId === id && signed.unconfirmed,
      ),
      bar: barOf(id),
    };
  });
}

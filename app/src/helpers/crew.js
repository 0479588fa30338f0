import {
  eligibilityRefusal,
  hasAccepted,
  isCheckedInProperly,
  isFinished,
  openCheckInOf,
  openCheckIns,
  WORKABLE_STATES,
} from '@work-permit/rules';
import { asExpected } from '../redux/overlay';

/** Whether the user has a crew to take in and out under this permit. */
export const isLeading = (permit, user) =>
  permit.crewLeadId === user.id && Boolean(permit.approvedAt ?? permit.startedAt) && !isFinished(permit);

/** The listed performers and anybody else still inside, each with where they stand and what can come next. */
export default function crewOf(permit) {
  const { performers } = permit.content;
  const isListed = (id) => permit.performerIds.includes(id);
  const unlisted = openCheckIns(permit)
    .filter(({ userId }) => !isListed(userId))
    .map(({ userId, name }) => ({ id: userId, name }));
  const isWorkable = WORKABLE_STATES.includes(asExpected(permit).state);

  return [...performers, ...unlisted].map(({ id, name }) => {
    const checkIn = openCheckInOf(permit, id);
    const isAtWork = Boolean(checkIn) && isCheckedInProperly(permit, checkIn);
    const accepted = hasAccepted(permit, id);
    const mayStart = isWorkable && isListed(id) && !isAtWork;
    return {
      id,
      name,
      checkIn,
      isAtWork,
      mustLeave: Boolean(checkIn) && !isWorkable,
      checkOutUnconfirmed: permit.checkIns.some((visit) => visit.userId === id && visit.outUnconfirmed),
      accepted,
      mayStart,
      acceptanceUnconfirmed: permit.signatures.some(
        (signed) => signed.forUserId === id && signed.unconfirmed,
      ),
      bar: eligibilityRefusal(permit.shortfalls.filter(({ userId }) => userId === id))?.message,
    };
  });
}

import { EXPIRY_NOTICE_DAYS } from '@work-permit/rules';
import dayjs from 'dayjs';
import { plural } from './text';

export function expiryLook(validUntil, today) {
  const daysLeft = validUntil === null ? Infinity : Math.round(dayjs(validUntil).diff(today, 'day', true));
  if (daysLeft < 0) return { label: 'Expired', icon: 'close-circle', tone: 'danger' };
  if (daysLeft > EXPIRY_NOTICE_DAYS) return { label: 'Valid', icon: 'checkmark-circle', tone: 'success' };
  const label = daysLeft === 0 ? 'Last day' : `${plural(daysLeft, 'day')} left`;
  return { label, icon: 'hourglass', tone: 'warning' };
}

/** The pill of a qualification or a company's paper. */
export function documentLook({ archived, status, validUntil }, today) {
  if (archived) return { label: 'Withdrawn', icon: 'remove-circle', tone: 'neutral' };
  if (status === 'pending') return { label: 'In review', icon: 'time', tone: 'info' };
  if (status === 'returned') return { label: 'Sent back', icon: 'arrow-undo', tone: 'danger' };
  return expiryLook(validUntil, today);
}

export const scanOf = ({ fileId, fileName, fileType }) => ({
  id: fileId,
  name: fileName,
  mediaType: fileType,
});

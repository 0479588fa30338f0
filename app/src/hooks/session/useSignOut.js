import { openCheckIns } from '@work-permit/rules';
import { useDispatch, useStore } from 'react-redux';
import { plural } from '../../helpers/text';
import { selectPermitWithQueue } from '../../redux/permitsSlice';
import { selectWaiting } from '../../redux/queueSlice';
import { signOut } from '../../redux/signIn';
import useDialogs from '../ui/useDialogs';

function warningsOf(state) {
  const { user, inbox, online, sending } = state.session;
  const unsent = selectWaiting(state).length + sending;
  const visits = [
    ...inbox.work.flatMap(({ id }) => openCheckIns(selectPermitWithQueue(state, id) ?? { checkIns: [] })),
    ...inbox.strayVisits,
  ];
  return [
    unsent > 0 && {
      title: `Sign out with ${plural(unsent, 'item')} not sent?`,
      message:
        'The plant may not know of a check-in, check-out or signature that is still on this device. It is sent only when you sign in here again.',
    },
    !online &&
      visits.some(({ userId, byId }) => [userId, byId].includes(user.id)) && {
        title: 'Sign out while checked in?',
        message:
          'Signing out checks nobody out. With no connection you cannot sign in again, so this device could neither check out nor warn you.',
      },
  ].filter(Boolean);
}

/** Signs out, after saying what that would leave undone. */
export default function useSignOut() {
  const dispatch = useDispatch();
  const store = useStore();
  const { confirm } = useDialogs();
  return async () => {
    const warnings = warningsOf(store.getState());
    const question = {
      title: warnings[0]?.title,
      message: warnings.map(({ message }) => message).join('\n\n'),
      confirmLabel: 'Sign out',
      danger: true,
    };
    if (warnings.length === 0 || (await confirm(question))) dispatch(signOut());
  };
}

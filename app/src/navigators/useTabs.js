import useCurrentUser from '../hooks/session/useCurrentUser';
import useInbox from '../hooks/sync/useInbox';
import openTo from './openTo';
import tabs from './tabs';

/** The tabs of the person signed in, each with the number on its badge. */
export default function useTabs() {
  const user = useCurrentUser();
  const inbox = useInbox();
  return tabs.filter(openTo(user)).map((tab) => ({ ...tab, badge: tab.count?.(inbox) }));
}

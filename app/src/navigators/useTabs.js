import useCurrentUser from '../hooks/session/useCurrentUser';
import openTo from './openTo';
import tabs from './tabs';

export default function useTabs() {
  return tabs.filter(openTo(useCurrentUser()));
}

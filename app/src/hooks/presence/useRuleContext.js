import useCurrentUser from '../session/useCurrentUser';
import usePlant from '../session/usePlant';
import useNow from '../sync/useNow';

/** What the rules need, beside a permit, to judge it as this person would now. */
export default function useRuleContext() {
  return { user: useCurrentUser(), plant: usePlant(), now: useNow(2_000) };
}

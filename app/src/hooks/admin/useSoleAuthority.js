import { hasRole, inWords } from '@work-permit/rules';
import users from '../../api/users';
import { plural } from '../../helpers/text';
import useServerQuery from '../server/useServerQuery';
import useCurrentUser from '../session/useCurrentUser';

const MOST_NAMED = 3;
const NOWHERE = { locations: [], permits: [] };

function inBrief(names) {
  const rest = names.length - MOST_NAMED;
  return inWords(rest > 0 ? [...names.slice(0, MOST_NAMED), `${rest} more`] : names);
}

/** Where a person is the only authority (`places`, in words), the `permits` there, and a `warning` of what depends on them. */
export default function useSoleAuthority(personId) {
  const enabled = hasRole(useCurrentUser(), 'administrator') && Boolean(personId);
  const query = useServerQuery(['sole authority', personId], () => users.soleAuthority(personId), {
    enabled,
    live: true,
  });
  const { locations, permits } = query.data ?? NOWHERE;
  const places = inBrief(locations.map(({ name }) => name));
  const stranded =
    permits.length > 0
      ? ` That strands ${plural(permits.length, 'unfinished permit')}: ${inBrief(permits.map(({ number }) => number))}.`
      : '';
  return {
    places,
    permits,
    warning:
      places &&
      `They are the only authority at ${places}. No permit there can be approved or handed back until you name another.${stranded}`,
  };
}

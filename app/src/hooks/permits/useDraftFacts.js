import { keepPreviousData } from '@tanstack/react-query';
import { LIMITS } from '@work-permit/rules';
import companies from '../../api/companies';
import locations from '../../api/locations';
import permits from '../../api/permits';
import permitTypes from '../../api/permitTypes';
import useServerQuery from '../server/useServerQuery';

const NOTHING_FOUND = { shortfalls: [], problems: [], conflicts: [] };

/** The records that a draft names, and what the server would say against it as it stands. */
export default function useDraftFacts(values, permitId) {
  const { typeId, locationId, companyId, plannedStart, plannedEnd, performerIds } = values;
  const live = true;
  const types = useServerQuery('permit-type-choices', () => permitTypes.list({ limit: LIMITS.page }), {
    live,
  });
  const location = useServerQuery(['location', locationId], () => locations.get(locationId), {
    live,
    enabled: Boolean(locationId),
  });
  const company = useServerQuery(['company', companyId], () => companies.get(companyId), { live });

  const draft = { permitId, typeId, locationId, companyId, plannedStart, plannedEnd, performerIds };
  const preview = useServerQuery(['permit-preview', draft], () => permits.preview(draft), {
    live,
    enabled: Boolean(typeId && locationId && plannedStart && plannedEnd),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  return {
    types,
    type: types.data?.items.find(({ id }) => id === typeId),
    place: location.data?.place,
    company: company.data,
    ...(preview.data ?? NOTHING_FOUND),
  };
}

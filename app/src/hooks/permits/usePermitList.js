import { awaitedAction, isLapsed, searchKey, searchWords } from '@work-permit/rules';
import { useSelector } from 'react-redux';
import permits from '../../api/permits';
import { joinParts } from '../../helpers/text';
import usePagedList from '../server/usePagedList';
import useCurrentUser from '../session/useCurrentUser';
import usePlant from '../session/usePlant';
import useConnection from '../sync/useConnection';
import useNow from '../sync/useNow';

function summaryOf(permit, context) {
  const { type, location, company } = permit.content;
  const waitingFor = awaitedAction({ ...context, permit });
  return { ...permit, type, location, company, waitingFor, lapsed: isLapsed(permit, context.now) };
}

function matches(permit, { view, state, q = '' }) {
  const { number, type, location, company, description, content } = permit;
  const authorities = permit.signatures.filter(({ role }) => role === 'area_authority');
  const names = [content.issuer, ...authorities, ...content.performers].map((person) => person?.name);
  const text = joinParts(number, type.name, location.name, location.tag, company.name, description, ...names);
  return (
    (view !== 'waiting' || permit.waitingFor) &&
    (!state || permit.state === state) &&
    searchWords(q).every((word) => searchKey(text).includes(word))
  );
}

/** Permits from the server. With no connection, those that this device holds, since only they can be opened. */
export default function usePermitList(filters) {
  const list = usePagedList('permits', permits.list, filters, { live: true });
  const { online } = useConnection();
  const cache = useSelector((state) => state.permits);
  const context = { user: useCurrentUser(), plant: usePlant(), now: useNow(30_000) };
  if (online) return list;

  const items = Object.values(cache)
    .map(({ permit }) => summaryOf(permit, context))
    .filter((permit) => matches(permit, filters))
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  return { items, refresh: list.refresh, fromDevice: true };
}

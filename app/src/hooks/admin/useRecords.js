import { useQueries } from '@tanstack/react-query';

/** Those of a register's records with these ids that have loaded. */
export default function useRecords({ api, noun }, ids) {
  const queries = ids.map((id) => ({ queryKey: [noun, id], queryFn: () => api.get(id) }));
  return useQueries({ queries }).flatMap(({ data }) => data ?? []);
}

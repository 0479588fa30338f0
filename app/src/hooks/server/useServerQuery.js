import { useQuery } from '@tanstack/react-query';
import useLiveRefetch from './useLiveRefetch';

export default function useServerQuery(key, fetcher, { live = false, enabled = true, ...options } = {}) {
  const query = useQuery({ queryKey: [key].flat(), queryFn: () => fetcher(), enabled, ...options });
  useLiveRefetch(query, live && enabled);
  return query;
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import storage from '../../libs/storage';
import { selectOwner } from '../../redux/sessionSlice';

/**
 * What this person typed in the editor and has not saved, for one version of a permit or for a new one, whose
 * `origin` is the location or the permit that it was begun from. It is outside the cache, so that it outlasts
 * the end of a session. `kept` is undefined until it has been read.
 */
export default function useKeptDraft({ permit, origin = 'anywhere' }) {
  const owner = useSelector(selectOwner);
  const key = `drafts/${owner}/${permit ? `${permit.id}/${permit.version}` : `new/${origin}`}`;
  const [kept, setKept] = useState();

  useFocusEffect(
    useCallback(() => {
      storage.read(key).then(setKept, () => setKept(null));
    }, [key]),
  );

  const keep = useCallback((values) => storage.write(key, values), [key]);
  const forget = useCallback(() => storage.remove(key), [key]);
  return { kept, keep, forget };
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import keptDrafts from '../../libs/keptDrafts';
import { selectOwner } from '../../redux/sessionSlice';

/**
 * What this person typed in the editor and has not saved, for one version of a permit or for a new one, whose
 * `origin` is the location or the permit that it was begun from. `kept` is undefined until it has been read.
 */
export default function useKeptDraft({ permit, origin = 'anywhere' }) {
  const owner = useSelector(selectOwner);
  const name = `${owner}/${permit ? `${permit.id}/${permit.version}` : `new/${origin}`}`;
  const [kept, setKept] = useState();

  useFocusEffect(
    useCallback(() => {
      keptDrafts
        .prune()
        .then(() => keptDrafts.read(name))
        .then(setKept, () => setKept(null));
    }, [name]),
  );

  const keep = useCallback((snapshot) => keptDrafts.write(name, snapshot), [name]);
  const forget = useCallback(() => keptDrafts.remove(name), [name]);
  return { kept, keep, forget };
}

import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import storage from '../../libs/storage';
import { selectOwner } from '../../redux/sessionSlice';

// A preference that cannot be read or stored is no reason to trouble anyone.
const ignore = () => {};

/** State that this device keeps for the person signed in. */
export default function useRemembered(name, initial) {
  const key = `preferences/${useSelector(selectOwner)}/${name}`;
  const [value, setValue] = useState(null);

  useEffect(() => {
    storage.read(key).then((kept) => setValue((current) => current ?? kept), ignore);
  }, [key]);

  const remember = useCallback(
    (next) => {
      setValue(next);
      storage.write(key, next).catch(ignore);
    },
    [key],
  );
  return [value ?? initial, remember];
}

import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { findPlant } from '../../redux/signIn';

/** Asks the server which plant it holds, before anybody is signed in. With `paused` it waits to be told to. */
export default function usePlantLookup({ paused = false } = {}) {
  const dispatch = useDispatch();
  const server = useSelector((state) => state.session.server);
  const [firstServer] = useState(paused ? null : server);
  const [lookup, setLookup] = useState({ busy: Boolean(firstServer) });

  const ask = useCallback(
    (address) =>
      dispatch(findPlant(address)).then(
        (plant) => setLookup({ plant }),
        (error) => setLookup({ error }),
      ),
    [dispatch],
  );

  useEffect(() => {
    if (firstServer) ask(firstServer);
  }, [ask, firstServer]);

  function lookUp(address) {
    setLookup({ busy: true });
    return ask(address);
  }

  return { ...lookup, server, lookUp, forget: () => setLookup({}) };
}

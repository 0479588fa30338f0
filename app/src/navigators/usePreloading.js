import { useEffect } from 'react';
import routes from './routes';
import tabs from './tabs';

const START_MS = 1_000;
const GAP_MS = 30;

/** Once the first screen is drawn, runs the code of the others a screen at a time, so that each opens at once. */
export default function usePreloading(wanted) {
  useEffect(() => {
    if (!wanted) return;
    const screens = [...tabs, ...routes];
    const loadNext = () => {
      screens.shift().load();
      if (screens.length > 0) timer = setTimeout(loadNext, GAP_MS);
    };
    let timer = setTimeout(loadNext, START_MS);
    return () => clearTimeout(timer);
  }, [wanted]);
}

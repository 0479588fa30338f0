import useNow from '../hooks/sync/useNow';

/** Redraws only what it wraps as the server's clock moves on. */
export default function Ticker({ everyMs = 1000, children }) {
  return children(useNow(everyMs));
}

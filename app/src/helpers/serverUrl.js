const ADDRESS = /^(?:(https?):\/\/)?([a-z0-9.-]+|\[[0-9a-f:]+\])(:\d{1,5})?(?:[/?#].*)?$/i;
const ON_THE_LOCAL_NETWORK = /^(localhost|\d+\.\d+\.\d+\.\d+)$/;

/** The server's origin, from an address as people type or paste it. Null if it isn't one. */
export default function serverUrl(typed) {
  const match = typed.trim().match(ADDRESS);
  if (!match) return null;
  const [, scheme, host, port = ''] = match;
  const likelyScheme = port && ON_THE_LOCAL_NETWORK.test(host) ? 'http' : 'https';
  return `${scheme ?? likelyScheme}://${host}${port}`.toLowerCase();
}

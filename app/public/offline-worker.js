// Keeps the app's own files, so that a reload without a connection still opens it. It never touches the API.
const CACHE = 'app-files';
const PAGE = self.registration.scope;
const PAGE_WAIT_MS = 5000;

async function keepOnly(urls) {
  const cache = await caches.open(CACHE);
  const kept = (await cache.keys()).map((request) => request.url);
  await cache.addAll([PAGE, ...new Set(urls.filter((url) => !kept.includes(url)))]);
  await Promise.all(
    kept.filter((url) => url !== PAGE && !urls.includes(url)).map((url) => cache.delete(url)),
  );
}

/** The server's page comes first, so that a new release is picked up at once. */
async function page(request) {
  const kept = await caches.match(PAGE, { ignoreVary: true });
  if (!kept) return fetch(request);
  const fresh = fetch(request).then(
    (response) => (response.status >= 500 ? kept : response),
    () => kept,
  );
  return Promise.race([fresh, new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS, kept))]);
}

/** A bundle or font has the hash of its content in its name, so a kept copy cannot be stale. */
const file = async (request) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request);

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(keepOnly(event.data)));
self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.url.startsWith(PAGE))
    event.respondWith(request.mode === 'navigate' ? page(request) : file(request));
});

/** Has the service worker keep the files that the page loaded, so that the app also opens offline. */
export default async function finishLaunch() {
  // Browsers offer service workers on HTTPS and localhost only, and a development bundle must never be kept.
  if (__DEV__ || !navigator.serviceWorker) return;
  await navigator.serviceWorker.register('/app/offline-worker.js');
  const { active, scope } = await navigator.serviceWorker.ready;
  const loaded = performance.getEntriesByType('resource').map((entry) => entry.name);
  active.postMessage(loaded.filter((url) => url.startsWith(scope)));
}

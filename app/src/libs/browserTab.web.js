import { newId } from './crypto';

const KEY = 'tabId';

function idOfTab() {
  try {
    if (!sessionStorage.getItem(KEY)) sessionStorage.setItem(KEY, newId());
    return sessionStorage.getItem(KEY);
  } catch {
    return newId();
  }
}

/** One of the tabs that share a browser's storage. Its `id` outlasts a reload, unless the browser forbids storage. */
export default {
  id: idOfTab(),
  onReturn(listener) {
    window.addEventListener('focus', listener);
    return () => window.removeEventListener('focus', listener);
  },
};

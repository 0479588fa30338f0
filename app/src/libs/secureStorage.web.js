// A browser has no keychain. Its storage is private to the server's origin, and that is all it offers.
export default {
  read: async (key) => JSON.parse(sessionStorage.getItem(key) ?? localStorage.getItem(key)),

  async write(key, value, { thisTabOnly = false } = {}) {
    (thisTabOnly ? sessionStorage : localStorage).setItem(key, JSON.stringify(value));
  },

  async remove(key) {
    sessionStorage.removeItem(key);
    localStorage.removeItem(key);
  },
};

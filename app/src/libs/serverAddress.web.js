// The page came from the plant's server, so there is nothing to ask or to keep.
export default {
  canChange: false,
  recall: async () => window.location.origin,
  remember: async () => {},
};

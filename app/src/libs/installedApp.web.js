/** A phone's camera opens links in its browser, which can't tell whether the app is installed. */
export default {
  isOffered: window.matchMedia('(pointer: coarse)').matches,
  openThisPage: () => window.location.assign(`workpermit:/${window.location.pathname}`),
};

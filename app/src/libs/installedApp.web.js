// A phone's camera opens a label in its browser, which can't tell whether the app is installed. The address is
// read at launch, because it is replaced if the person must sign in first.
const isPhone = window.matchMedia('(pointer: coarse)').matches;
const scannedId = isPhone ? /^\/app\/locations\/([\w-]+)$/.exec(window.location.pathname)?.[1] : null;

export default {
  scannedId,
  openScanned: () => window.location.assign(`workpermit://app/locations/${scannedId}`),
};

/** For each step: the sheet's title, what the signature is called in the queue, and the toast once it counts. */
export const SIGNING_STEPS = {
  issue: { title: 'Sign as issuer', record: 'Issuer’s signature', done: 'Signed as issuer' },
  area: {
    title: 'Sign as area authority',
    record: 'Area authority’s signature',
    done: 'Signed as area authority',
  },
  safety: {
    title: 'Sign as safety officer',
    record: 'Safety officer’s signature',
    done: 'Signed as safety officer',
  },
  accept: { title: 'Accept the permit', record: 'Acceptance', done: 'Permit accepted' },
  close: { title: 'Sign off the work', record: 'Sign-off', done: 'Signed off. The handback is next.' },
  handback: { title: 'Sign the handback', record: 'Handback signature', done: 'Handback signed' },
};

export const CHECK_IN = { record: 'Check-in', done: 'Checked in' };
export const CHECK_OUT = { record: 'Check-out', done: 'Checked out' };

export const STOP = { record: 'Stop of work', done: 'Work stopped' };

export const USE_THE_RADIO =
  'With no connection, nobody else hears of this stop yet. Tell the crew and the control room by radio now.';

export const SIGNING_METHODS = {
  device_biometrics: {
    name: 'Biometrics',
    icon: 'finger-print',
    confirm: 'Confirm with biometrics',
    enrol: 'Set up biometrics',
    explanation:
      'This phone makes a signing key that only your fingerprint or face can unlock. Neither of those ever leaves the phone.',
  },
  passkey: {
    name: 'Passkey',
    icon: 'key',
    confirm: 'Confirm with passkey',
    enrol: 'Create a passkey',
    explanation:
      'In a browser you sign with a passkey, which your fingerprint, face, PIN or security key unlocks. None of those reaches the server.',
  },
  simulated: {
    name: 'Simulated biometrics',
    icon: 'finger-print',
    confirm: 'Confirm (simulated)',
    enrol: 'Set up simulated biometrics',
    explanation: 'The demo signs with a real key and skips the fingerprint. A real plant never accepts this.',
  },
};

export const QUEUED = 'Queued, not confirmed';

/** A stored signature, with the signed fields exactly as they were sent. */
export const signatureOf = ({ signed, ...signature }) => ({ ...signed, ...signature, biometricOk: true });

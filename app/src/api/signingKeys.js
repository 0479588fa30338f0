import { get, post } from './client';

export default {
  list: (params) => get('/signing-keys', params),
  enrol: (key) => post('/signing-keys', key),
  revoke: (id) => post(`/signing-keys/${id}/revoke`),
  passkeyOptions: () => post('/passkeys/options'),
  enrolPasskey: (passkey) => post('/passkeys', passkey),
};

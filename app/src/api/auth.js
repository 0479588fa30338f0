import { post } from './client';

export default {
  requestCode: (email) => post('/auth/request-code', { email }),
  verify: (credentials) => post('/auth/verify', credentials),
  signOut: () => post('/auth/sign-out'),
};
